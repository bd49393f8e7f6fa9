import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Segmented} from '../../../components/Segmented';
import {space} from '../../../theme';
import type {Player} from './Player';
import {ratesFor} from './rates';
import {usePlayhead} from './usePlayer';

/** Play, pause and rate. It also drives the player, a step each frame. */
export function Transport({player}: {player: Player}) {
  const {t} = useTranslation();
  const playing = usePlayhead(player, now => now.playing);
  const rates = ratesFor(usePlayhead(player, now => now.lengthMs));
  const [chosen, choose] = useState(0);
  const rate = rates.includes(chosen) ? chosen : rates[1];

  useEffect(() => {
    if (!playing) {
      return;
    }
    let before: number | undefined;
    let frame = requestAnimationFrame(function step(time) {
      frame = requestAnimationFrame(step);
      player.advance(time - (before ?? time), rate);
      before = time;
    });
    return () => cancelAnimationFrame(frame);
  }, [player, playing, rate]);

  return (
    <View style={styles.row}>
      <IconButton
        variant="filled"
        size={50}
        icon={playing ? 'pause' : 'play'}
        label={t(playing ? 'playback.pause' : 'playback.play')}
        onPress={playing ? player.pause : player.play}
      />
      <View style={styles.rates}>
        <Segmented<number>
          label={t('playback.rate')}
          options={rates.map(value => ({
            value,
            label: t('playback.times', {rate: value}),
          }))}
          value={rate}
          onChange={choose}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.lg},
  rates: {flex: 1},
});
