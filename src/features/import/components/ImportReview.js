import { useCallback, useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { formatCount } from '../../../utils/text';
import { addChoices } from '../planning/choices';
import { planImport } from '../planning/planImport';
import { countChanges, listOpenQuestions } from '../planning/planSummary';
import { useTask } from '../useTask';
import { ChangeSummary } from './ChangeSummary';
import { ImportProgress } from './ImportProgress';
import { ProblemList } from './ProblemList';
import { QuestionCard } from './QuestionCard';
import { listReviewSections } from './reviewSections';

function PlanOutcome({ plan }) {
  const { problems, unchangedCount, context } = plan;
  if (problems.length > 0) {
    return <ProblemList plan={plan} />;
  }
  if (listOpenQuestions(plan).length > 0) {
    return null;
  }
  const changes = countChanges(plan);
  const records = formatCount(unchangedCount, context.league ? 'game' : 'result');
  const note =
    unchangedCount > 0
      ? `${records} ${unchangedCount === 1 ? 'is' : 'are'} already up to date.`
      : null;
  return changes.length > 0 ? (
    <ChangeSummary changes={changes} note={note} />
  ) : (
    <Banner icon="check-circle-outline" title="Nothing new." message={note} />
  );
}

/** Returns the props of the primary button, which always offers the next step. */
function getNextStep(
  plan,
  sections,
  { openSection, onChangeChoices, onImport, onImportRoster, onReset },
) {
  const { problems, choices } = plan;
  const openStep = sections.find(section => section.requiredAction);
  if (plan.hasSeasonTotals) {
    return { title: 'Import only the roster', onPress: onImportRoster };
  }
  if (listOpenQuestions(plan).length > 0) {
    return { title: 'Answer above to continue', isDisabled: true };
  }
  if (problems.length > 0 && problems.every(problem => problem.rowNumbers)) {
    const rowCount = new Set(problems.flatMap(problem => problem.rowNumbers)).size;
    return {
      title: `Skip ${formatCount(rowCount, 'bad row')}`,
      onPress: () => onChangeChoices({ ...choices, skipsBadRows: true }),
    };
  }
  if (problems.length > 0) {
    return { title: 'Match the columns', onPress: () => openSection('columns') };
  }
  if (openStep) {
    return { title: openStep.requiredAction, onPress: () => openSection(openStep.key) };
  }
  return countChanges(plan).length === 0
    ? { title: 'Start over', onPress: onReset }
    : { title: 'Import', icon: 'database-import-outline', onPress: () => onImport(plan) };
}

function SectionRow({ section: { icon, title, detail, requiredAction }, ...props }) {
  return (
    <ListRow
      label={`${title}: ${detail}`}
      title={title}
      detail={detail}
      leading={<Avatar icon={icon} />}
      trailing={requiredAction ? <Icon name="alert-circle" color="warning" /> : undefined}
      {...props}
    />
  );
}

/** Shows what importing `table` would do. `children` are the fields above the outcome. */
export function ImportReview({
  table,
  context,
  choices,
  isRefreshing,
  errorMessage,
  children,
  ...handlers
}) {
  const { onChangeChoices, onReset } = handlers;
  const planning = useTask(
    useCallback(
      options => planImport({ table, context, choices, ...options }),
      [table, context, choices],
    ),
  );
  const [openSectionKey, openSection] = useState(null);
  const plan = planning.data;
  const isStale = planning.isRunning || isRefreshing;
  if (!plan && isStale) {
    return <ImportProgress stage="checking" fraction={planning.fraction} />;
  }

  const sections = plan ? listReviewSections(plan) : [];
  const section = sections.find(({ key }) => key === openSectionKey);
  const nextStep = plan
    ? getNextStep(plan, sections, { ...handlers, openSection })
    : { title: 'Start over', onPress: onReset };
  return (
    <>
      <ScreenScrollView>
        {children}
        {plan ? (
          <>
            {plan.warnings.map(message => (
              <Banner key={message} tone="warning" message={message} />
            ))}
            {plan.questions.map(question => (
              <QuestionCard
                key={question.key}
                question={question}
                onAnswer={answer =>
                  onChangeChoices(addChoices(choices, 'answers', { [question.key]: answer }))
                }
              />
            ))}
            <PlanOutcome plan={plan} />
            <SectionHeading title="Check the details" />
            <RowCard>
              {sections.map(item => (
                <SectionRow
                  key={item.key}
                  section={item}
                  isDisabled={isStale}
                  onPress={() => openSection(item.key)}
                />
              ))}
            </RowCard>
          </>
        ) : (
          <Banner tone="error" message={planning.errorMessage} />
        )}
      </ScreenScrollView>
      <BottomBar>
        {errorMessage && <Banner tone="error" message={errorMessage} />}
        {plan?.problems.length > 0 && (
          <Button title="Start over" variant="text" onPress={onReset} />
        )}
        <Button isBusy={isStale} isDisabled={isStale} {...nextStep} />
      </BottomBar>
      {section && (
        <section.Sheet
          {...{ plan, section, choices, onChangeChoices }}
          onClose={() => openSection(null)}
        />
      )}
    </>
  );
}
