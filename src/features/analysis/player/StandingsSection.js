import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { listStandings } from './listStandings';

export function StandingsSection({ boards, playerId }) {
  const standings = listStandings(boards, playerId);
  if (standings.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title="Totals and ranks" />
      <RowCard>
        {standings.map(({ key, name, detail, valueText, rankText }) => (
          <ListRow
            key={key}
            accessible
            title={name}
            detail={detail}
            trailing={
              <View style={styles.standing}>
                <AppText variant="subheading" isTabular>
                  {valueText}
                </AppText>
                {rankText && (
                  <AppText variant="caption" color="textSecondary">
                    {rankText}
                  </AppText>
                )}
              </View>
            }
          />
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({ standing: { alignItems: 'flex-end' } });
