import { useState } from 'react';
import { Card } from '../../../components/Card';
import { QueryState } from '../../../components/QueryState';
import { useGetRadarQuery } from '../comparisonApi';
import { AxisSheet } from './AxisSheet';
import { RadarPanel } from './RadarPanel';

function InteractiveRadar({ radar }) {
  const [openedTypeId, setOpenedTypeId] = useState(null);
  const openedAxis = radar.axes.find(axis => axis.type.id === openedTypeId);
  return (
    <>
      <RadarPanel radar={radar} onAxisPress={axis => setOpenedTypeId(axis.type.id)} />
      {openedAxis && (
        <AxisSheet radar={radar} axis={openedAxis} onClose={() => setOpenedTypeId(null)} />
      )}
    </>
  );
}

/** The radar of player `playerId`, with its population picker, settings and axis details. */
export function RadarCard({ playerId }) {
  return (
    <Card>
      <QueryState queries={[useGetRadarQuery({ playerId })]}>
        {radar => <InteractiveRadar radar={radar} />}
      </QueryState>
    </Card>
  );
}
