import type { Service } from '@slatebook/contracts';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Field, Notice, SelectField, ToneDot } from '../../../components';
import { useAccess } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { getServiceTone } from '../appearance';
import { describeService } from '../services/service-text';

interface ServiceFieldProps {
  services: Service[];
  value: string;
  /** Selected as soon as it is in `services`, such as after it is created from here. */
  preselectedId: string | undefined;
  error: string | undefined;
  onChange(service: Service): void;
}

export function ServiceField({
  services,
  value,
  preselectedId,
  error,
  onChange,
}: ServiceFieldProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canAddService = useAccess('settings');
  const label = t('calendar.editor.service');
  const findService = (serviceId?: string) => services.find(({ id }) => id === serviceId);
  const selectedService = findService(value);

  function selectService(serviceId: string): void {
    const service = findService(serviceId);
    if (service && service.id !== value) onChange(service);
  }

  const appliedIdRef = useRef<string>(undefined);
  const preselectedService = findService(preselectedId);
  useEffect(() => {
    if (!preselectedService || appliedIdRef.current === preselectedService.id) return;
    appliedIdRef.current = preselectedService.id;
    onChange(preselectedService);
  }, [preselectedService, onChange]);

  const options = services
    .filter((service) => !service.isArchived || service.id === value)
    .map((service) => ({
      value: service.id,
      label: service.name,
      description: describeService(service),
      leading: <ToneDot tone={getServiceTone(service.colorIndex)} />,
    }));
  const renderAddButton = (closeSheet?: () => void) =>
    canAddService && (
      <Button
        label={t('services.services.add')}
        icon={Plus}
        variant="secondary"
        requiresNetwork
        onPress={() => {
          closeSheet?.();
          navigation.navigate('ServiceEditor', { isForBooking: true });
        }}
      />
    );

  if (options.length === 0) {
    return (
      <Field label={label} error={error && t('calendar.editor.serviceMissing')}>
        <Notice
          message={t(
            canAddService ? 'calendar.editor.noServices' : 'calendar.editor.noServicesDenied',
          )}
        />
        {renderAddButton()}
      </Field>
    );
  }
  return (
    <SelectField
      label={label}
      hint={selectedService && describeService(selectedService)}
      error={error}
      options={options}
      value={value}
      onChange={selectService}
      renderFooter={renderAddButton}
    />
  );
}
