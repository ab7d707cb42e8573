import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup, Screen, ScreenScrollView } from '../../components';
import { openSection } from '../../navigation/navigation-actions';
import { useAccessibleSections } from '../../navigation/sections';

export function MoreScreen() {
  const { t } = useTranslation();
  const sections = useAccessibleSections().filter((section) => section.isInMore);
  return (
    <Screen title={t('common.sections.More')}>
      <ScreenScrollView>
        <RowGroup testID="more-sections">
          {sections.map(({ name, icon }) => (
            <ListRow
              key={name}
              title={t(`common.sections.${name}`)}
              leading={<IconTile icon={icon} />}
              hasChevron
              onPress={() => openSection(name)}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
