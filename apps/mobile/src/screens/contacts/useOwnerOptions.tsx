import { useActiveMembers } from '../../api/members-api';
import { Avatar, type Option } from '../../components';

export function useOwnerOptions(): Option[] {
  return useActiveMembers().map(({ id, name }) => ({
    value: id,
    label: name,
    leading: <Avatar name={name} size={36} />,
  }));
}
