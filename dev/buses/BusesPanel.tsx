import {useSyncExternalStore} from 'react';
import {
  getPreviewLocation,
  LOCATION_PRESETS,
  subscribeToPreviewLocation,
  updatePreviewLocation,
} from './previewLocation';

const moveToCoordinates = (form: FormData) =>
  updatePreviewLocation({
    permission: 'granted',
    fix: {
      ...LOCATION_PRESETS['In town'].fix,
      lat: Number(form.get('lat')),
      lng: Number(form.get('lng')),
    },
  });

const CoordinateInput = ({
  name,
  label,
  limit,
}: {
  name: string;
  label: string;
  limit: number;
}) => (
  <input
    required
    type="number"
    step={0.000001}
    min={-limit}
    max={limit}
    name={name}
    aria-label={label}
    placeholder={label}
  />
);

const BusesPanel = () => {
  const {permission, fix, hasMap} = useSyncExternalStore(
    subscribeToPreviewLocation,
    getPreviewLocation,
  );
  return (
    <section>
      <h2>Phone location</h2>
      <div role="group" aria-label="Phone location" className="controls">
        {Object.entries(LOCATION_PRESETS).map(([label, preset]) => (
          <button
            key={label}
            aria-pressed={
              JSON.stringify(preset) === JSON.stringify({permission, fix})
            }
            onClick={() => updatePreviewLocation(preset)}>
            {label}
          </button>
        ))}
      </div>
      <form action={moveToCoordinates} className="controls">
        <CoordinateInput name="lat" label="Latitude" limit={90} />
        <CoordinateInput name="lng" label="Longitude" limit={180} />
        <button>Move</button>
      </form>
      <label className="controls">
        <input
          type="checkbox"
          checked={hasMap}
          onChange={() => updatePreviewLocation({hasMap: !hasMap})}
        />
        The phone can show a map
      </label>
      <small>The map setting applies when Buses next opens.</small>
    </section>
  );
};

export default BusesPanel;
