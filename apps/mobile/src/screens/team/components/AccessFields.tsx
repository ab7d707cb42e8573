import { colors } from '@slatebook/design-tokens';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import {
  Field,
  Icon,
  ListRow,
  Notice,
  RowGroup,
  SegmentedControl,
  ToggleRow,
} from '../../../components';
import type { Permission } from '../../../utils/access';
import {
  CONTACT_SCOPES,
  describeContactScope,
  describePermission,
  FEATURE_PERMISSIONS,
  getContactScope,
  setContactScope,
  setPermission,
  type MemberAccess,
} from '../member-access';

const ROLES = ['member', 'owner'] as const;

interface PermissionFieldsProps {
  permissions: Permission[];
  onChange(permissions: Permission[]): void;
}

function PermissionFields({ permissions, onChange }: PermissionFieldsProps) {
  const { t } = useTranslation();
  const selectedScope = getContactScope(permissions);
  const requiresContacts = permissions.includes('conversations') || permissions.includes('funnels');
  return (
    <>
      <Field label={t('team.contactScope.label')}>
        <RowGroup role="radiogroup" aria-label={t('team.contactScope.label')}>
          {CONTACT_SCOPES.map((scope) => {
            const { label, description } = describeContactScope(scope);
            const isChecked = scope === selectedScope;
            return (
              <ListRow
                key={scope}
                role="radio"
                aria-checked={isChecked}
                title={label}
                subtitle={description}
                subtitleLineCount={3}
                trailing={
                  <Icon
                    icon={isChecked ? CircleCheck : Circle}
                    size={24}
                    color={isChecked ? colors.primary : colors.controlOutline}
                  />
                }
                onPress={() => onChange(setContactScope(permissions, scope))}
              />
            );
          })}
        </RowGroup>
      </Field>
      {selectedScope === 'none' && requiresContacts && (
        <Notice tone="amber" message={t('team.contactScope.noneWarning')} />
      )}
      <Field label={t('team.permissions.label')}>
        <RowGroup>
          {FEATURE_PERMISSIONS.map((name) => (
            <ToggleRow
              key={name}
              {...describePermission(name)}
              value={permissions.includes(name)}
              onChange={(isGranted) => onChange(setPermission(permissions, name, isGranted))}
            />
          ))}
        </RowGroup>
      </Field>
    </>
  );
}

interface AccessFieldsProps {
  value: MemberAccess;
  onChange(value: MemberAccess): void;
}

export function AccessFields({ value, onChange }: AccessFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Field label={t('team.role.label')} hint={t(`team.role.${value.role}Description`)}>
        <SegmentedControl
          label={t('team.role.label')}
          options={ROLES.map((role) => ({ value: role, label: t(`team.role.${role}`) }))}
          value={value.role}
          onChange={(role) => onChange({ ...value, role })}
        />
      </Field>
      {value.role === 'member' && (
        <PermissionFields
          permissions={value.permissions}
          onChange={(permissions) => onChange({ ...value, permissions })}
        />
      )}
    </>
  );
}
