import { spacing } from '@slatebook/design-tokens';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProjects } from '../../../api/projects-api';
import {
  Button,
  fetchNextPageIfIdle,
  ListSkeleton,
  QueryView,
  RowGroup,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { NoProjectsState } from './NoProjectsState';
import { ProjectRow } from './ProjectRow';

interface ContactProjectsProps {
  contactId: string;
}

export function ContactProjects({ contactId }: ContactProjectsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useProjects({ contactId, ordering: 'shootDate' });
  if (query.data?.length === 0) return <NoProjectsState contactId={contactId} />;
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {(projects) => (
        <View style={styles.container}>
          <RowGroup>
            {projects.map((project) => (
              <ProjectRow key={project.id} project={project} hidesContact />
            ))}
          </RowGroup>
          {query.hasNextPage && (
            <Button
              label={t('projects.showMore')}
              variant="plain"
              isLoading={query.isFetchingNextPage}
              requiresNetwork
              onPress={() => fetchNextPageIfIdle(query)}
            />
          )}
          <Button
            label={t('projects.add')}
            icon={Plus}
            variant="secondary"
            requiresNetwork
            onPress={() => navigation.navigate('ProjectEditor', { contactId })}
          />
        </View>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
