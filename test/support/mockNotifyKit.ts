/**
 * The JavaScript API of react-native-notify-kit, with its real validation and enums, and the
 * behavior of its Android service: the task starts after `displayNotification` has resolved.
 */
export function createNotifyKitMock() {
  const validateNotification = jest.requireActual(
    'react-native-notify-kit/dist/validators/validateNotification',
  ).default;
  const types = {
    ...jest.requireActual('react-native-notify-kit/dist/types/Notification'),
    ...jest.requireActual('react-native-notify-kit/dist/types/NotificationAndroid'),
  };

  const native = {
    displayed: new Map(),
    channelIds: new Set(),
    authorizationStatus: types.AuthorizationStatus.AUTHORIZED,
    initialNotification: null,
    isServiceRunning: false,
    serviceStart: 'starts' as 'starts' | 'refused' | 'lost',
    serviceRunner: null,
    backgroundHandler: null,
    foregroundHandler: null,
  };

  function runService(notification) {
    native.isServiceRunning = true;
    // After the first runtime of a process, the end of the task does not stop the service.
    native.serviceRunner(notification);
  }

  const api = {
    async displayNotification(input) {
      const notification = validateNotification(input);
      const { asForegroundService, channelId } = notification.android;
      if (!native.channelIds.has(channelId)) throw new Error(`No channel ${channelId}`);
      if (
        !asForegroundService &&
        native.authorizationStatus !== types.AuthorizationStatus.AUTHORIZED
      ) {
        throw new Error('POST_NOTIFICATIONS permission is not granted');
      }
      if (asForegroundService && !native.isServiceRunning) {
        if (native.serviceStart === 'refused') {
          throw new Error('ForegroundServiceStartNotAllowedException');
        }
        if (native.serviceStart === 'lost') return;
        setImmediate(() => runService(notification));
      }
      native.displayed.set(notification.id, notification);
    },
    cancelDisplayedNotification: async (id) => void native.displayed.delete(id),
    createChannels: async (channels) => channels.forEach(({ id }) => native.channelIds.add(id)),
    getNotificationSettings: async () => ({ authorizationStatus: native.authorizationStatus }),
    async getInitialNotification() {
      const { initialNotification } = native;
      native.initialNotification = null;
      return initialNotification;
    },
    async stopForegroundService() {
      if (!native.isServiceRunning) throw new Error('Stopping a service that is not running');
      native.isServiceRunning = false;
      native.displayed.delete('service');
    },
    registerForegroundService: (runner) => (native.serviceRunner = runner),
    onBackgroundEvent: (handler) => (native.backgroundHandler = handler),
    onForegroundEvent: (handler) => (native.foregroundHandler = handler),
  };
  return { __esModule: true, ...types, default: api, native };
}
