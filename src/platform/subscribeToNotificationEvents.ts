import notifee, { type Event } from 'react-native-notify-kit';

type Listener = (event: Event) => Promise<void> | void;

const listeners: Listener[] = [];

async function dispatchEvent(event: Event): Promise<void> {
  await Promise.all(listeners.map((listener) => listener(event)));
}

/** The library keeps one background handler, and sends each event to one of the two handlers. */
export function subscribeToNotificationEvents(listener: Listener): void {
  if (listeners.length === 0) {
    notifee.onBackgroundEvent(dispatchEvent);
    notifee.onForegroundEvent((event) => void dispatchEvent(event));
  }
  listeners.push(listener);
}
