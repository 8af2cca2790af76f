import { useState, type ReactNode } from 'react';
import type { ScannerFailure } from '../../src/services/Services';
import type { FakeServices } from '../fakes/createFakeServices';
import { FAKE_LOCATIONS } from '../fakes/FakeLocationService';

const CAMERA_FAILURES: Record<string, ScannerFailure | undefined> = {
  Working: undefined,
  'Permission denied': 'permissionDenied',
  Missing: 'cameraUnavailable',
};

interface OptionSelectProps<Value> {
  label: string;
  options: Record<string, Value>;
  onChange: (value: Value) => void;
}

function OptionSelect<Value>({ label, options, onChange }: OptionSelectProps<Value>): ReactNode {
  return (
    <label>
      {label}
      <select name={label} onChange={event => onChange(options[event.target.value] as Value)}>
        {Object.keys(options).map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}

export function DeviceControls({ services }: { services: FakeServices }): ReactNode {
  const { network, location, camera, pushChannel } = services;
  const [code, setCode] = useState('');
  return (
    <>
      <h2>This phone (each browser tab is one)</h2>
      <OptionSelect
        label="Network"
        options={{ Online: true, 'Airplane mode': false }}
        onChange={isConnected => network.setConnected(isConnected)}
      />
      <OptionSelect<typeof location.result>
        label="Location"
        options={FAKE_LOCATIONS}
        onChange={result => (location.result = result)}
      />
      <OptionSelect
        label="Push"
        options={{ Live: true, 'On demand': false }}
        onChange={isLive => (pushChannel.isForwarding = isLive)}
      />
      <OptionSelect
        label="Camera"
        options={CAMERA_FAILURES}
        onChange={failure => (camera.failure = failure)}
      />
      <div className="buttons">
        <input
          aria-label="Text for the camera"
          placeholder="Text for the camera"
          size={16}
          value={code}
          onChange={event => setCode(event.target.value)}
        />
        <button onClick={() => camera.scanCode(code)}>Show to camera</button>
        <button
          onClick={() =>
            pushChannel.emitEvent({ type: 'orderUpdated', orderId: crypto.randomUUID() })
          }
        >
          Emit order status event
        </button>
      </div>
    </>
  );
}
