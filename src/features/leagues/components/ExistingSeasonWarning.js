import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { joinDetails } from '../../../utils/text';
import { openLeagueDetail } from '../leagueNavigation';
import { useGetLeaguesQuery } from '../leaguesApi';
import { hasSameTitle } from '../leagueSchema';

/** Shown while a league other than `leagueId` has the form's name, season and sport. */
export function ExistingSeasonWarning({ control, leagueId }) {
  const navigation = useNavigation();
  const [name, season, sportId] = useWatch({ control, name: ['name', 'season', 'sportId'] });
  const { data: leagues = [] } = useGetLeaguesQuery();
  const existingLeague = leagues.find(
    league =>
      league.id !== leagueId &&
      league.sport.id === sportId &&
      hasSameTitle(league, { name, season }),
  );

  return existingLeague ? (
    <Banner
      tone="warning"
      title={`You already have ${joinDetails(existingLeague.name, existingLeague.season)}.`}
      message="Saving gives you two leagues of that name."
    >
      <Button
        variant="text"
        title="Open the one you have"
        onPress={() => openLeagueDetail(navigation, existingLeague.id)}
      />
    </Banner>
  ) : null;
}
