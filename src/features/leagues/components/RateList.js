import { RowCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { listMissingInputKeys } from '../../sports/resolveSportModel';
import { getSportTemplate } from '../../sports/sportTemplates';

function listStatNames(stats) {
  return stats.map(stat => stat.name.toLowerCase()).join(', ');
}

/** Lists the rates of `sport`. Pressing one that lacks inputs passes their ids to `onEnable`. */
export function RateList({ sport, enabledStatIds, onEnable }) {
  const { rates } = getSportTemplate(sport.key);
  const enabledKeys = sport.stats
    .filter(stat => enabledStatIds.includes(stat.id))
    .map(stat => stat.key);

  function renderRate(rate) {
    const inputStats = sport.stats.filter(stat => rate.inputKeys.includes(stat.key));
    const missingKeys = listMissingInputKeys(rate, enabledKeys);
    const missingStats = sport.stats.filter(stat => missingKeys.includes(stat.key));
    if (missingStats.length === 0) {
      return (
        <ListRow
          key={rate.key}
          title={rate.name}
          detail={`From ${listStatNames(inputStats)}`}
          trailing={<Icon name="check" size={24} color="success" />}
        />
      );
    }
    return (
      <ListRow
        key={rate.key}
        title={rate.name}
        detail={`Needs ${listStatNames(missingStats)}`}
        label={`Add the stats for ${rate.name}`}
        trailing={<Icon name="plus-circle-outline" size={24} color="accentText" />}
        onPress={() => onEnable(missingStats.map(stat => stat.id))}
      />
    );
  }

  return (
    rates.length > 0 && (
      <>
        <SectionHeading title="Worked out for you" />
        <RowCard>{rates.map(renderRate)}</RowCard>
      </>
    )
  );
}
