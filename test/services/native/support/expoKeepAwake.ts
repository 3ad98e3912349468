// A fake of expo-keep-awake. Like KeepAwakeModule.swift and ExpoKeepAwakeManager.kt, it changes the
// system's flag only when its set of tags becomes empty or stops being empty.

const tags = new Set();

export const device = { isScreenKeptOn: false, hasActivity: true };

function requireActivity() {
  if (!device.hasActivity) {
    throw new Error('The current activity is no longer available');
  }
}

export async function activateKeepAwakeAsync(tag = 'default') {
  requireActivity();
  if (tags.size === 0) {
    device.isScreenKeptOn = true;
  }
  tags.add(tag);
}

export async function deactivateKeepAwake(tag = 'default') {
  requireActivity();
  if (tags.delete(tag) && tags.size === 0) {
    device.isScreenKeptOn = false;
  }
}

/** Android only. The flag belongs to the activity's window, and the tags to the process. */
export function recreateActivity(onDestroy) {
  device.hasActivity = false;
  device.isScreenKeptOn = false;
  onDestroy();
  device.hasActivity = true;
}
