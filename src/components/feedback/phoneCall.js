import { t } from 'i18next';
import { Linking } from 'react-native';

import { formatPhone } from '../../utils/identifiers';
import { showErrorToast } from './toasts';

/** Opens the dialler. A device without one shows the number instead. */
export function startPhoneCall(phone) {
  return Linking.openURL(`tel:${phone}`).catch(() =>
    showErrorToast(t('common.callFailed', { phone: formatPhone(phone) })),
  );
}
