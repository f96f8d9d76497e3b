import { useCallback, useEffect, useState } from 'react';
import { MigrationError, NewerSchemaError } from '../database/runMigrations';
import { useServices } from '../services/ServicesContext';
import { FailureScreen } from './FailureScreen';
import { prepareDatabase } from './prepareDatabase';

function describeFailure(error) {
  if (error instanceof NewerSchemaError) {
    return {
      title: 'Update Tallyside',
      message:
        'Your data was saved by a newer version. It is untouched; update the app to open it.',
    };
  }
  if (error instanceof MigrationError) {
    return {
      title: 'Couldn’t update your data',
      message:
        'Your data is untouched. Free some storage on this phone, then try again. ' +
        'Don’t uninstall Tallyside: that would erase it.',
    };
  }
  return {
    title: 'Couldn’t open your data',
    message:
      'Nothing was changed. Free some storage or restart this phone, then try again. ' +
      'Don’t uninstall Tallyside: that would erase your data.',
  };
}

/** Renders `children` once the database is ready. */
export function StartupGate({ children }) {
  const services = useServices();
  const [startup, setStartup] = useState({ isReady: false });

  const startApp = useCallback(async () => {
    setStartup({ isReady: false });
    try {
      await prepareDatabase(services);
      setStartup({ isReady: true });
    } catch (error) {
      setStartup({ isReady: false, error });
    }
  }, [services]);

  useEffect(() => {
    startApp();
    // By now no other app is reading a file that an earlier launch shared.
    services.fileSystem.deleteLeftoverFiles().catch(services.logError);
  }, [services, startApp]);

  if (startup.error) {
    return (
      <FailureScreen {...describeFailure(startup.error)} error={startup.error} onRetry={startApp} />
    );
  }
  return startup.isReady ? children : null;
}
