import { t } from '@lingui/core/macro';
import { Linking } from 'react-native';
import { toastProblem } from '../../ui/toast';

/** Only for what `linkFor` and `mapsLink` return. The failure is not logged, as it names the link. */
export function openLink(href: string): void {
  Linking.openURL(href).catch(() => toastProblem(t`No app on this device can open this.`));
}
