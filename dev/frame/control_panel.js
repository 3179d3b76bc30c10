const LIMITED_FREE_BYTES = 1024;

function Toggle({label, onChange}) {
  return (
    <label>
      <input
        type="checkbox"
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

export default function ControlPanel({services}) {
  const {
    audioRecorder,
    database,
    fileSystem,
    notificationScheduler,
    permissions,
  } = services;

  async function resetDevice(queryString) {
    await Promise.all([database.deleteDatabase(), fileSystem.deleteAllFiles()]);
    localStorage.clear();
    location.assign(`/${queryString}`);
  }

  // On a phone, a permission changes in Settings, and the app then returns to the foreground.
  function createDenialHandler(setIsGranted) {
    return isDenied => {
      setIsGranted(!isDenied);
      document.dispatchEvent(new Event('visibilitychange'));
    };
  }

  return (
    <aside className="control-panel">
      <h1>Notebook Pages</h1>
      <p>
        A browser preview of the phone app. Drag with the mouse to swipe, and
        hold to reorder. Hold Shift to scroll sideways.
      </p>
      <h2>Data</h2>
      <button onClick={() => resetDevice('?library=sample')}>
        Replace with the sample library
      </button>
      <button onClick={() => resetDevice('')}>Reset to a fresh install</button>
      <h2>Events</h2>
      <button onClick={() => audioRecorder.simulateCall()}>
        Simulate a call
      </button>
      <button onClick={() => notificationScheduler.fireNext()}>
        Fire the next reminder
      </button>
      <h2>Conditions</h2>
      <Toggle
        label="Deny the microphone"
        onChange={createDenialHandler(isGranted =>
          permissions.setPermission('microphone', isGranted),
        )}
      />
      <Toggle
        label="Deny the camera"
        onChange={createDenialHandler(isGranted =>
          permissions.setPermission('camera', isGranted),
        )}
      />
      <Toggle
        label="Deny notifications"
        onChange={createDenialHandler(isGranted =>
          notificationScheduler.setPermission(isGranted ? 'granted' : 'denied'),
        )}
      />
      <Toggle
        label="Deny exact alarms"
        onChange={createDenialHandler(isGranted =>
          notificationScheduler.setExactAlarmsAllowed(isGranted),
        )}
      />
      <Toggle
        label="Limit free space"
        onChange={isLimited =>
          fileSystem.setFreeSpace(isLimited ? LIMITED_FREE_BYTES : undefined)
        }
      />
      <Toggle label="Fail every save" onChange={database.setDiskFull} />
    </aside>
  );
}
