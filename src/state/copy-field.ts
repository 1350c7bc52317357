import { useCallback } from 'react';
import type { Field } from '../core/notes/note';
import { isOtpLink, isSecret } from '../core/values/otp-link';
import { useCopy } from './copy';
import { useServices } from './services';
import { oneTimeCodes } from './values';

type CopyField = (noteId: string, field: Pick<Field, 'id' | 'type' | 'value'>) => void;

/** What a tap on a field does: it copies the saved value, or an `otpauth://` link's current code. */
export function useCopyField(): CopyField {
  const { clock, reportCopy } = useServices();
  const copy = useCopy();
  return useCallback(
    (noteId, field) => {
      const options = { secret: isSecret(field), source: { noteId, fieldId: field.id } };
      const copyCode = ({ oneTimeCode }: NonNullable<typeof oneTimeCodes.loaded>): void => {
        const current = oneTimeCode(field.value, clock.now());
        copy(current.kind === 'code' ? current.code : field.value, options);
      };
      if (!isOtpLink(field.value)) copy(field.value, options);
      // Safari opens the clipboard only during the tap itself, so do not wait if there is no need.
      else if (oneTimeCodes.loaded) copyCode(oneTimeCodes.loaded);
      else oneTimeCodes.load().then(copyCode, () => reportCopy(false));
    },
    [clock, copy, reportCopy],
  );
}
