import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Button, Notice } from '../../../components';
import { useIsOnline } from '../../../stores/connection-store';
import { showRefusedCalls } from '../seen-refusal-store';
import { useCallQueue } from '../useCallQueue';

interface CallQueueNoticeProps {
  /** Limits the notice to one contact's calls. */
  contactId?: string;
  style?: StyleProp<ViewStyle>;
}

/** Counts the refused calls, or else the calls that wait for a connection. */
export function CallQueueNotice({ contactId, style }: CallQueueNoticeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const calls = useCallQueue().calls.filter((call) => !contactId || call.contactId === contactId);
  const refusedCount = calls.filter((call) => call.refusalReason).length;
  if (refusedCount === 0 && (isOnline || calls.length === 0)) return null;
  return (
    <View style={style}>
      {refusedCount > 0 ? (
        <Notice
          tone="red"
          message={t('calls.refused.title', { count: refusedCount })}
          action={
            <Button
              size="small"
              variant="secondary"
              label={t('calls.refused.review')}
              onPress={showRefusedCalls}
            />
          }
        />
      ) : (
        <Notice
          tone="amber"
          icon={Clock}
          message={t('calls.pending.summary', { count: calls.length })}
        />
      )}
    </View>
  );
}
