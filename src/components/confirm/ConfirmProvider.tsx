import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {ConfirmCard} from './ConfirmCard';
import {ConfirmContext, type Question} from './useConfirm';

interface Asked {
  question: Question;
  resolve(confirmed: boolean): void;
}

export function ConfirmProvider({children}: {children: ReactNode}) {
  const [asked, setAsked] = useState<Asked>();

  const confirm = useCallback((question: Question) => {
    Keyboard.dismiss();
    return new Promise<boolean>(resolve => setAsked({question, resolve}));
  }, []);

  // A question that goes unanswered, because another took its place, is a no.
  useEffect(() => () => asked?.resolve(false), [asked]);

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <ConfirmCard
          {...asked.question}
          onAnswer={confirmed => {
            asked.resolve(confirmed);
            setAsked(undefined);
          }}
        />
      )}
    </ConfirmContext>
  );
}
