import type {PermissionName} from '../../../src/services/Permissions';
import type {SimulatedPhone} from '../../phone/SimulatedPhone';
import {Icon, type IconName} from '../parts/Icon';
import {useValue} from '../parts/useValue';

interface Question {
  icon: IconName;
  title: string;
}

const PERMISSION_QUESTIONS: Record<PermissionName, Question> = {
  bluetooth: {icon: 'bluetooth', title: 'Allow Fobless to use Bluetooth?'},
  location: {icon: 'near-me', title: 'Allow Fobless to use your location?'},
  background: {
    icon: 'cellphone-wireless',
    title: 'Allow Fobless to work while you are not using it?',
  },
  notifications: {
    icon: 'bell-outline',
    title: 'Allow Fobless to send you notifications?',
  },
  motion: {icon: 'walk', title: 'Allow Fobless to read your motion activity?'},
};

interface Props extends Question {
  no: string;
  yes: string;
  onAnswer(yes: boolean): void;
}

const SystemPrompt = ({icon, title, no, yes, onAnswer}: Props) => (
  <div className="scrim">
    <div className="system-prompt" role="alertdialog" aria-label={title}>
      <Icon name={icon} />
      <strong>{title}</strong>
      <button onClick={() => onAnswer(false)}>{no}</button>
      <button onClick={() => onAnswer(true)}>{yes}</button>
    </div>
  </div>
);

export function SystemPrompts({phone}: {phone: SimulatedPhone}) {
  const [permission] = useValue(phone.permissions.prompts.open);
  const [check] = useValue(phone.ownerCheck.prompts.open);
  if (permission) {
    return (
      <SystemPrompt
        {...PERMISSION_QUESTIONS[permission.question]}
        no="Don’t allow"
        yes="Allow"
        onAnswer={permission.answer}
      />
    );
  }
  return (
    check && (
      <SystemPrompt
        icon="face-recognition"
        title={check.question.title}
        no={check.question.cancel}
        yes="It’s me"
        onAnswer={check.answer}
      />
    )
  );
}
