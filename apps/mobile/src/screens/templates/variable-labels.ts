import type { TemplateVariable } from '@slatebook/contracts';

import { i18n } from '../../i18n';

export function joinVariableLabels(names: TemplateVariable['name'][]): string {
  return names.map((name) => i18n.t(`templates.variables.${name}`)).join(', ');
}
