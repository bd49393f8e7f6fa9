import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/toast/useToast';
import {useServices} from '../../hooks/useServices';
import {HoldRing} from './HoldRing';
import {Tile} from './Tile';
import {useSos} from './useSos';

const HOLD_MS = 3000;

export function SosTile() {
  const {t} = useTranslation();
  const {clock, haptics} = useServices();
  const toast = useToast();
  const raise = useSos();
  const [holding, setHolding] = useState(false);
  const raised = useRef(false);

  const held = useEffectEvent(() => {
    raised.current = true;
    setHolding(false);
    void raise();
  });
  // Not `onLongPress`, which gives up when a shaking finger slips by a few points.
  useEffect(
    () => (holding ? clock.after(HOLD_MS, () => held()) : undefined),
    [clock, holding],
  );

  return (
    <>
      <Tile
        icon="phone-alert"
        tone="danger"
        on={holding}
        name={t('home.sos.name')}
        detail={t(holding ? 'home.sos.holding' : 'home.sos.hold')}
        accessibilityHint={t('home.sos.hint')}
        accessibilityActions={[{name: 'sos', label: t('home.sos.action')}]}
        onAccessibilityAction={raise}
        onPressIn={() => {
          raised.current = false;
          haptics.play('tap');
          setHolding(true);
        }}
        onPressOut={() => setHolding(false)}
        onPress={() => {
          if (!raised.current) {
            toast({
              tone: 'accent',
              icon: 'gesture-tap-hold',
              text: t('home.sos.hint'),
            });
          }
        }}
      />
      {holding && <HoldRing durationMs={HOLD_MS} />}
    </>
  );
}
