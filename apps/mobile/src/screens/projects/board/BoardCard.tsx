import type { ProjectCard } from '@slatebook/contracts';
import { colors } from '@slatebook/design-tokens';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { cardStyle, IconButton, Touchable } from '../../../components';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { CardContent } from './CardContent';

interface BoardCardProps {
  card: ProjectCard;
  height: number;
  isSelected: boolean;
  /** Hides the card while `DraggedCard` renders it. */
  isLifted: boolean;
  onOpenMenu(card: ProjectCard): void;
}

export const BoardCard = memo(function BoardCard({
  card,
  height,
  isSelected,
  isLifted,
  onOpenMenu,
}: BoardCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View
      testID="board-card"
      style={[cardStyle, { height }, isSelected && styles.selected, isLifted && styles.lifted]}
    >
      <Touchable
        disabled={isLifted}
        onPress={() => navigation.navigate('ProjectDetails', { projectId: card.id })}
        style={styles.body}
      >
        <CardContent card={card} />
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={t('projects.board.cardActions', { title: card.title })}
        variant="plain"
        disabled={isLifted}
        onPress={() => onOpenMenu(card)}
        style={styles.menu}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  body: { flex: 1 },
  selected: { borderColor: colors.primary, backgroundColor: colors.surfaceSelected },
  lifted: { opacity: 0 },
  menu: { position: 'absolute', top: 0, right: 0 },
});
