/**
 * One tag per group of tables. A query provides the tag of every group that it reads, and a
 * mutation invalidates the tag of every group that it writes, cascades included.
 */
export const CacheTag = {
  /** AssessmentType, AssessmentResult, ResultCorrection */
  ASSESSMENTS: 'Assessments',
  /** CustomGroup, GroupMember, RadarConfig */
  COMPARISON: 'Comparison',
  DRAFTS: 'Drafts',
  /** Game, Attendance, StatEntry, GameRevision, RevisionAttendee, PlayerMerge */
  GAMES: 'Games',
  /** League, EnabledStat */
  LEAGUES: 'Leagues',
  /** Player, RosterEntry */
  PLAYERS: 'Players',
  PREFERENCES: 'Preferences',
  /** Sport, StatDef */
  SPORTS: 'Sports',
};

export const ALL_CACHE_TAGS = Object.values(CacheTag);
