import { spacing } from '@slatebook/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, RecordTitle } from '../../../components';

interface PersonHeaderProps {
  /** Omitted for an invitee, who is known only by `email`. */
  name?: string;
  email: string;
  children?: ReactNode;
}

export function PersonHeader({ name, email, children }: PersonHeaderProps) {
  return (
    <View style={styles.header}>
      <Avatar name={name || email} size={72} />
      <View style={styles.texts}>
        {name ? <RecordTitle title={name} isCentered /> : null}
        <AppText variant={name ? 'secondary' : 'heading'} isCentered>
          {email}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  texts: { alignSelf: 'stretch', gap: 2 },
});
