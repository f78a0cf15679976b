import { t } from 'i18next';
import { Linking } from 'react-native';

import { showErrorToast } from './toasts';
import { formatPhone } from '../../utils/identifiers';

/** Opens the dialler. A device without one shows the number instead. */
export function startPhoneCall(phone) {
  return Linking.openURL(`tel:${phone}`).catch(() =>
    showErrorToast(t('common.callFailed', { phone: formatPhone(phone) })),
  );
}
