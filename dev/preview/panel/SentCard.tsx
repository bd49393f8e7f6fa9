import {SIGN_IN_LINK} from '@fobless/protocol';
import type {ReactNode} from 'react';
import type {TextFile} from '../../../src/services/FileShare';
import {Button} from '../parts/Button';
import {Card} from '../parts/Card';
import {Icon, type IconName} from '../parts/Icon';
import {useValue} from '../parts/useValue';
import type {Handset} from '../world/Handset';
import type {Scene} from '../world/World';

interface Sent {
  at: number;
  icon: IconName;
  kind: string;
  title: string;
  text?: string;
  actions?: ReactNode;
}

const time = new Intl.DateTimeFormat('en-IE', {timeStyle: 'medium'});

function SignInActions({text, handset}: {text: string; handset: Handset}) {
  const token = /token=([\w-]+)/.exec(text)?.[1];
  return (
    token && (
      <div className="cluster">
        <code>{/(?<=^|\s)\d{6}\b/.exec(text)?.[0]}</code>
        <Button
          label="Open the link"
          icon="cellphone-link"
          onPress={() => handset.openLink(`${SIGN_IN_LINK}?token=${token}`)}
        />
      </div>
    )
  );
}

function download({name, mimeType, text}: TextFile) {
  const href = URL.createObjectURL(new Blob([text], {type: mimeType}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
  URL.revokeObjectURL(href);
}

function useSent({world, car, handset}: Scene): Sent[] {
  const {phone} = handset;
  return [
    ...useValue(world.backend.mails).map<Sent>(({to, subject, text, at}) => ({
      at,
      icon: 'email-outline',
      kind: `Mail to ${to}`,
      title: subject,
      text,
      actions: <SignInActions text={text} handset={handset} />,
    })),
    ...useValue(car.sms).map<Sent>(({to, text, at}) => ({
      at,
      icon: 'message-text-outline',
      kind: `SMS to ${to}`,
      title: text,
    })),
    ...useValue(phone.calls).map<Sent>(call => ({
      at: call.at,
      icon: 'phone-outline',
      kind: 'Dialer',
      title: `Call to ${call.phone}`,
    })),
    ...useValue(phone.notifications).map<Sent>(({title, body, at}) => ({
      at,
      icon: 'bell-outline',
      kind: 'Notification',
      title,
      text: body,
    })),
    ...useValue(phone.sharedFiles).map<Sent>(file => ({
      at: file.at,
      icon: 'file-outline',
      kind: 'Shared file',
      title: file.name,
      actions: (
        <Button label="Save" icon="download" onPress={() => download(file)} />
      ),
    })),
  ].sort((one, other) => one.at - other.at);
}

const Entry = ({at, icon, kind, title, text, actions}: Sent) => (
  <li>
    <span className="disc neutral">
      <Icon name={icon} />
    </span>
    <div>
      <small>
        {kind}, {time.format(at)}
      </small>
      {text ? (
        <details>
          <summary>
            {title} <Icon name="chevron-down" />
          </summary>
          <p>{text}</p>
        </details>
      ) : (
        <p>{title}</p>
      )}
      {actions}
    </div>
  </li>
);

export function SentCard(props: Scene) {
  const sent = useSent(props);
  return (
    <Card title="What went out" icon="send-outline">
      {sent.length === 0 ? (
        <small>
          Mail, SMS, calls, notifications and shared files will show here.
          Nothing leaves this computer.
        </small>
      ) : (
        <ul className="sent" tabIndex={0}>
          {sent.map((entry, age) => <Entry key={age} {...entry} />).reverse()}
        </ul>
      )}
    </Card>
  );
}
