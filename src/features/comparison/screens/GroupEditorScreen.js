import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { BottomBar } from '../../../components/BottomBar';
import { SaveButton } from '../../../components/form/SaveButton';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { useConfirm } from '../../../components/overlay/OverlayProvider';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useFormSave } from '../../../hooks/useFormSave';
import { useFormLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { SCREEN_GUTTER, spacing } from '../../../theme';
import { excludeSameName } from '../../../utils/text';
import { PlayerChecklist } from '../../players/components/PlayerChecklist';
import { useGetPlayersQuery } from '../../players/playersApi';
import { useDeleteGroupMutation, useGetGroupsQuery, useSaveGroupMutation } from '../comparisonApi';
import { createGroupSchema } from '../groupSchema';
import { listMembersFirst } from '../listMembersFirst';

const NEW_GROUP = { name: '', playerIds: [] };

function GroupForm({ title, groupId, groups, players }) {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const confirm = useConfirm();
  const runWrite = useWriteAction();
  const [saveGroup] = useSaveGroupMutation();
  const [deleteGroup] = useDeleteGroupMutation();
  // The form outlives the stored group while the screen closes after a deletion.
  const [group] = useState(groups.find(({ id }) => id === groupId) ?? NEW_GROUP);
  const schema = createGroupSchema(excludeSameName(groups, group));
  const form = useForm({ defaultValues: group, resolver: yupResolver(schema) });
  const { field: members } = useController({ control: form.control, name: 'playerIds' });
  const formSave = useFormSave({
    form,
    save: values => saveGroup(values).unwrap(),
    onSaved: () => navigation.goBack(),
  });
  const { disableGuard } = useFormLeaveGuard(form, { formSave });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${group.name}?`,
      message: 'Its players and their results are kept. Radars that use it switch to all players.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await runWrite(deleteGroup(group.id)))) {
      disableGuard();
      navigation.goBack();
    }
  }

  const deleteButton = group.id && (
    <IconButton icon="delete-outline" label="Delete group" onPress={confirmDeletion} />
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      <Screen isClosable title={title} actions={deleteButton}>
        <View style={styles.content}>
          <TextField
            control={form.control}
            name="name"
            label="Group name"
            placeholder="Such as Starters"
          />
          <PlayerChecklist
            players={listMembersFirst(players, group.playerIds)}
            selectedIds={members.value}
            onChange={members.onChange}
          />
        </View>
        <BottomBar>
          <SaveButton formSave={formSave} title="Save group" />
        </BottomBar>
      </Screen>
    </KeyboardAvoidingView>
  );
}

export function GroupEditorScreen({ route }) {
  const groupId = route.params?.groupId;
  const title = groupId ? 'Edit group' : 'New group';
  return (
    <QueryState queries={[useGetGroupsQuery(), useGetPlayersQuery()]} screenTitle={title}>
      {(groups, players) => (
        <GroupForm title={title} groupId={groupId} groups={groups} players={players} />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, gap: spacing.lg, paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.sm },
});
