import type { Language } from '../core/language';
import { allTemplates, type Template } from '../core/templates/template';
import { useRevision } from './notes';
import { useServices } from './services';

export function useTemplates(language: Language): readonly Template[] {
  useRevision();
  return allTemplates(useServices().vault.live('template'), language);
}
