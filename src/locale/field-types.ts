import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { FieldType } from '../core/notes/note';

export const FIELD_TYPE_NAMES: Record<FieldType, MessageDescriptor> = {
  text: msg`Text`,
  number: msg`Number`,
  secret: msg`Secret`,
  url: msg`Link`,
  phone: msg`Phone`,
  email: msg`Email`,
  multiline: msg`Long text`,
};
