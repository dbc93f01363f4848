import {Fragment, type ReactNode} from 'react';
import {useStore} from 'zustand';
import type {FakeNotification} from '../fakes/fakeNotifications';
import type {FakePlatform} from '../fakes/fakePlatform';

function describeDelivery({
  isOngoing,
  scheduledTimeMs,
}: FakeNotification): string {
  if (scheduledTimeMs !== undefined) {
    return `Scheduled for ${new Date(scheduledTimeMs).toLocaleString()}`;
  }
  return isOngoing ? 'Persistent' : 'Posted';
}

export function NotificationControls({
  platform: {notifications: service},
}: {
  platform: FakePlatform;
}): ReactNode {
  const {notifications, isAllowed} = useStore(service.store);
  return (
    <section>
      <h2>Notifications</h2>
      <label>
        <input
          type="checkbox"
          checked={isAllowed}
          onChange={event =>
            service.store.setState({isAllowed: event.target.checked})
          }
        />{' '}
        Allowed
      </label>
      {isAllowed &&
        notifications.map(notification => (
          <blockquote key={notification.id}>
            <small>{describeDelivery(notification)}</small>
            <h2>{notification.title}</h2>
            <p>{notification.body}</p>
            <button onClick={() => service.pressNotification(notification.id)}>
              Open
            </button>
            {notification.actions?.map(({id, label}) => (
              <Fragment key={id}>
                {' '}
                <button onClick={() => void service.pressAction(id)}>
                  {label}
                </button>
              </Fragment>
            ))}
          </blockquote>
        ))}
    </section>
  );
}
