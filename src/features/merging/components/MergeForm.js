import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { Avatar } from '../../../components/Avatar';
import { RowCard } from '../../../components/Card';
import { CheckRow } from '../../../components/CheckRow';
import { DeferredContent } from '../../../components/DeferredContent';
import { FormScreen } from '../../../components/form/FormScreen';
import { useConfirm, useToast } from '../../../components/overlay/OverlayProvider';
import { SectionHeading } from '../../../components/SectionHeading';
import { useFormSave } from '../../../hooks/useFormSave';
import { useFormLeaveGuard } from '../../../hooks/useLeaveGuard';
import { RouteName } from '../../../navigation/routeNames';
import { spacing } from '../../../theme';
import { indexById } from '../../../utils/collections';
import { formatCount, joinDetails } from '../../../utils/text';
import { useMergePlayersMutation } from '../mergingApi';
import { ConflictsField } from './ConflictsField';
import { MovedRecords } from './MovedRecords';

function createChoicesSchema(conflicts) {
  return object({
    choices: object().test('complete', (choices, context) => {
      const openCount = conflicts.filter(({ key }) => choices[key] === undefined).length;
      return (
        openCount === 0 ||
        context.createError({ message: `${formatCount(openCount, 'value')} still to choose` })
      );
    }),
  });
}

/** Shows `preview` (see selectMergePreview) and merges. `players` supply the display names. */
export function MergeForm({ title, preview, players, onKeep }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [mergePlayers] = useMergePlayersMutation();
  const playerById = indexById(players);
  const [keptPlayer, removedPlayer] = [preview.keptPlayer, preview.removedPlayer].map(player => ({
    ...player,
    displayName: playerById.get(player.id)?.displayName ?? player.name,
  }));
  const form = useForm({
    defaultValues: { choices: {} },
    resolver: yupResolver(createChoicesSchema(preview.conflicts)),
  });
  const formSave = useFormSave({
    form,
    confirmSave: () =>
      confirm({
        title: `Merge ${removedPlayer.displayName} into ${keptPlayer.displayName}?`,
        message: `They become one player, called ${keptPlayer.name}. It can’t be undone.`,
        confirmLabel: 'Merge',
      }),
    save: ({ choices }) =>
      mergePlayers({ keptId: keptPlayer.id, removedId: removedPlayer.id, choices }).unwrap(),
    onSaved() {
      showToast({ message: `Merged into ${keptPlayer.name}` });
      navigation.popTo(RouteName.PLAYER_PROFILE, { playerId: keptPlayer.id });
    },
  });
  useFormLeaveGuard(form, { formSave });

  return (
    <FormScreen title={title} formSave={formSave} saveLabel="Merge players">
      <View style={styles.section}>
        <SectionHeading title="Name to keep" />
        <RowCard>
          {[keptPlayer, removedPlayer]
            .sort((left, right) => left.id - right.id)
            .map(player => (
              <CheckRow
                key={player.id}
                role="radio"
                label={`Keep ${player.displayName}`}
                title={player.displayName}
                detail={joinDetails(
                  formatCount(player.gameCount, 'game'),
                  formatCount(player.resultCount, 'result'),
                )}
                leading={<Avatar name={player.name} />}
                isChecked={player === keptPlayer}
                onPress={() => onKeep(player.id)}
              />
            ))}
        </RowCard>
      </View>
      <View style={styles.section}>
        <SectionHeading title={`Moves to ${keptPlayer.displayName}`} />
        <MovedRecords preview={preview} />
      </View>
      {preview.conflicts.length > 0 && (
        <DeferredContent>
          <ConflictsField
            control={form.control}
            conflicts={preview.conflicts}
            players={{ keptPlayer, removedPlayer }}
          />
        </DeferredContent>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
