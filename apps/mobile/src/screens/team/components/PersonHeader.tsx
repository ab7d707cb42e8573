import { spacing } from '@slatebook/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar } from '../../../components';

interface PersonHeaderProps {
  name: string;
  email?: string;
  children?: ReactNode;
}

export function PersonHeader({ name, email, children }: PersonHeaderProps) {
  return (
    <View style={styles.header}>
      <Avatar name={name} size={72} />
      <View style={styles.texts}>
        <AppText variant="heading" isCentered>
          {name}
        </AppText>
        {email ? (
          <AppText variant="secondary" isCentered>
            {email}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  texts: { alignSelf: 'stretch', gap: 2 },
});
