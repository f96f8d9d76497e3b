import { useState } from 'react';
import { QueryState } from '../../../components/QueryState';
import { useGetAssessmentTypesQuery } from '../assessmentsApi';
import { AssessmentTypeForm } from '../components/AssessmentTypeForm';

function TypeEditor({ types, typeId }) {
  // The form keeps the type that it opened with while it closes after a deletion.
  const [type] = useState(() => types.find(({ id }) => id === typeId));
  return <AssessmentTypeForm type={type} />;
}

export function AssessmentTypeEditorScreen({ route }) {
  const typesQuery = useGetAssessmentTypesQuery();
  return (
    <QueryState queries={[typesQuery]} screenTitle="Assessment">
      {types => <TypeEditor types={types} typeId={route.params?.typeId} />}
    </QueryState>
  );
}
