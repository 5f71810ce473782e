import { PermissionsAndroid } from 'react-native';
import { createPermissionService } from './createPermissionService';

test.each([
  ['granted', true, 'granted'],
  ['never_ask_again', true, 'granted'],
  ['denied', false, 'denied'],
  ['never_ask_again', false, 'blocked'],
  ['granted', false, 'blocked'],
] as const)(
  'maps the answer %s with areNotificationsEnabled=%s to %s',
  async (answer, areNotificationsEnabled, expected) => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(answer);
    const service = createPermissionService({
      getPermissions: () => Promise.resolve({ areNotificationsEnabled, isBatteryExempt: false }),
      openSystemScreen: jest.fn(),
    });

    expect(await service.requestNotifications()).toBe(expected);
  },
);
