/** Keyed by error code. */
export const errors = {
  network: 'The server can’t be reached. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again.',
  insecure_url: 'The server address must start with https://.',
  invalid_request: 'The server didn’t accept this. Check what you entered.',
  invalid_credentials: 'The e-mail address or password is wrong.',
  invalid_token: 'Your sign-in has expired. Please sign in again.',
  user_inactive:
    'Your account has been deactivated. Contact your administrator.',
  plan_inactive: 'Plan inactive, contact your administrator',
  forbidden: 'Only an administrator can do this.',
  not_found: 'The server doesn’t have this record. It may not have synced yet.',
  last_admin: 'Your organisation needs at least one active administrator.',
  conflict: 'Someone changed this in the meantime. Check it and try again.',
  limit_exceeded: 'This is too large to handle at once.',
  invalid_file: 'This file can’t be read.',
  rate_limited: 'Too many attempts. Wait 15 minutes and try again.',
  internal_error: 'The server ran into a problem. Try again in a moment.',
  service_unavailable:
    'The server isn’t available right now. Try again in a moment.',
  storage_full:
    'This device’s storage is full. Free some space, then try again. What you entered is still here.',
  storage_unreadable:
    'This couldn’t be saved, because the data on this device can’t be read. Try again. If that doesn’t help, sign out and in again; unsent work is kept.',
  storage_unwritable:
    'This couldn’t be saved on the device. If its storage is full, free some space, then try again. What you entered is still here.',
  validation_failed: 'This couldn’t be saved. Check what you entered.',
  missing_documentation:
    'A photo, the condition check or the signature is missing.',
  missing_reference: 'This refers to a record that no longer exists.',
  invalid_transition:
    'This is no longer possible, because the status has changed.',
  plant_already_rented: 'Plant already rented by another user',
  plant_not_available: 'This plant is in care or retired.',
  rental_already_returned: 'This plant has already been collected.',
  duplicate_plant_code: 'Another plant already has this code.',
  in_use: 'This is still in use, so it can’t be deleted.',
  stale_write: 'Someone else saved a newer version.',
  unknown: 'Something went wrong. Please try again.',
};
