import type { Member } from '@overto/domain/groups/group';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar/Avatar';
import { Row } from '../../../components/Layout/Layout';
import { useStyles } from '../Groups.styles';

/** The first few members' avatars, overlapping. */
export function Faces({ members, most }: { members: Member[]; most: number }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="none" style={styles.faces}>
      {members.slice(0, most).map(({ personId, name }) => (
        <View key={personId} style={styles.face}>
          <Avatar name={name} size={28} />
        </View>
      ))}
    </Row>
  );
}
