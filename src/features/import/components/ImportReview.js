import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { describeUnchanged, hasOpenFormat, listChanges } from '../planning/planSummary';
import { useImportPlan } from '../useImportPlan';
import { ChangeSummary } from './ChangeSummary';
import { FormatQuestions } from './FormatQuestions';
import { ImportProgress } from './ImportProgress';
import { ProblemList } from './ProblemList';
import { listReviewSections, SECTION_SHEETS } from './reviewSections';

function PlanOutcome({ plan }) {
  if (hasOpenFormat(plan)) {
    return null;
  }
  if (plan.problems.length > 0) {
    return <ProblemList problems={plan.problems} />;
  }
  const changes = listChanges(plan);
  return changes.length > 0 ? (
    <ChangeSummary changes={changes} note={describeUnchanged(plan)} />
  ) : (
    <Banner icon="check-circle-outline" title="Nothing new." message={describeUnchanged(plan)} />
  );
}

/** Returns the props of the primary button, which always offers the next step. */
function getNextStep(plan, sections, { openSection, onImport, onStartOver }) {
  if (hasOpenFormat(plan)) {
    return { title: 'Answer above to continue', isDisabled: true };
  }
  const openStep = sections.find(section => section.requiredAction);
  if (openStep && (plan.problems.length === 0 || plan.hasMissingColumns)) {
    return { title: openStep.requiredAction, onPress: () => openSection(openStep.key) };
  }
  if (plan.problems.length > 0 || listChanges(plan).length === 0) {
    return { title: 'Start over', onPress: onStartOver };
  }
  return { title: 'Import', icon: 'database-import-outline', onPress: onImport };
}

/** Shows what importing `table` would do. `children` are the fields above the outcome. */
export function ImportReview({ table, context, choices, errorMessage, children, ...handlers }) {
  const { onChangeChoices, onImport, onStartOver } = handlers;
  const { plan, isStale } = useImportPlan({ table, context, choices });
  const [openSectionKey, setOpenSectionKey] = useState(null);
  if (!plan) {
    return <ImportProgress stage="checking" />;
  }

  const sections = listReviewSections(plan, choices);
  const SectionSheet = SECTION_SHEETS[openSectionKey];
  const openSection = setOpenSectionKey;
  const nextStep = getNextStep(plan, sections, { openSection, onImport, onStartOver });
  return (
    <>
      <ScreenScrollView>
        {children}
        <FormatQuestions {...{ plan, choices, onChangeChoices }} />
        <PlanOutcome plan={plan} />
        <SectionHeading title="How it was matched" />
        <RowCard>
          {sections.map(({ key, icon, title, detail, requiredAction }) => (
            <ListRow
              key={key}
              label={`${title}: ${detail}`}
              title={title}
              detail={detail}
              leading={<Avatar icon={icon} />}
              trailing={requiredAction ? <Icon name="alert-circle" color="warning" /> : undefined}
              isDisabled={isStale}
              onPress={() => openSection(key)}
            />
          ))}
        </RowCard>
      </ScreenScrollView>
      <BottomBar>
        {errorMessage && <Banner tone="error" message={errorMessage} />}
        <Button isBusy={isStale} isDisabled={isStale} {...nextStep} />
      </BottomBar>
      {SectionSheet && (
        <SectionSheet
          {...{ plan, context, choices, onChangeChoices }}
          onClose={() => setOpenSectionKey(null)}
        />
      )}
    </>
  );
}
