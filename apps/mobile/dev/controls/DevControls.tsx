import { formatInManila, getInstant, getLocalDate } from '@pasyal/core/rules/manilaTime';
import { formatMobileNumber } from '@pasyal/core/rules/mobileNumber';
import axios from 'axios';
import { addMinutes } from 'date-fns/addMinutes';
import { useEffect, useState, type ReactNode } from 'react';
import type { FakeServices } from '../fakes/createFakeServices';
import { DeviceControls } from './DeviceControls';

const POLL_INTERVAL_MS = 1_000;

interface ServerState {
  now: string;
  latestCode?: string;
  logins: { authId: string; name: string }[];
  codes: { name: string; code: string }[];
}

/** Returns the dev server's state, or undefined while it does not respond. */
function useServerState(apiUrl: string, isEnabled: boolean): ServerState | undefined {
  const [state, setState] = useState<ServerState>();
  useEffect(() => {
    if (!isEnabled) return undefined;
    const loadState = (): void =>
      void axios.get<ServerState>(`${apiUrl}/dev/state`).then(
        ({ data }) => setState(data),
        () => setState(undefined),
      );
    loadState();
    const timer = setInterval(loadState, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiUrl, isEnabled]);
  return state;
}

function ServerControls({ apiUrl, state }: { apiUrl: string; state: ServerState }): ReactNode {
  const [message, setMessage] = useState('');

  async function runAction(path: string, body = {}): Promise<void> {
    const response = await axios.post<{ message?: string }>(`${apiUrl}/dev/${path}`, body, {
      validateStatus: null,
    });
    setMessage(response.data.message ?? `POST /dev/${path} returned status ${response.status}`);
  }

  const today = getLocalDate(state.now);
  const clockOptions = {
    'Real time': () => new Date(),
    '12:00 PM': () => getInstant(today, '12:00'),
    '6:30 PM': () => getInstant(today, '18:30'),
    '7:05 PM': () => getInstant(today, '19:05'),
    '+31 min': () => addMinutes(state.now, 31),
  };

  return (
    <>
      <h2>Test logins</h2>
      {state.logins.map(({ authId, name }) => (
        <p key={authId}>
          {name} <code>{formatMobileNumber(authId)}</code>
        </p>
      ))}
      <h2>Latest sign-in code</h2>
      <code className="latest-code">{state.latestCode ?? '------'}</code>
      <h2>Clock: {formatInManila(state.now, 'EEE, MMM d, h:mm a')} in Manila</h2>
      <div className="buttons">
        {Object.entries(clockOptions).map(([label, getTime]) => (
          <button key={label} onClick={() => runAction('clock', { now: getTime() })}>
            {label}
          </button>
        ))}
      </div>
      <h2>Stores, dispatch and gates</h2>
      <div className="buttons">
        <button onClick={() => runAction('orders/advance')}>Advance latest order</button>
        <button onClick={() => runAction('parking-tickets')}>Issue parking ticket</button>
      </div>
      <output>{message}</output>
      <h2>Test codes and cards</h2>
      {state.codes.map(({ name, code }) => (
        <p key={code}>
          {name} <code>{code}</code>
        </p>
      ))}
    </>
  );
}

export function DevControls({ services }: { services: FakeServices }): ReactNode {
  const [isOpen, setIsOpen] = useState(matchMedia('(min-width: 801px)').matches);
  const state = useServerState(services.apiUrl, isOpen);
  return (
    <details open={isOpen} onToggle={event => setIsOpen(event.currentTarget.open)}>
      <summary>Dev controls</summary>
      {state ? (
        <ServerControls apiUrl={services.apiUrl} state={state} />
      ) : (
        <p>Waiting for {services.apiUrl}</p>
      )}
      <DeviceControls services={services} />
    </details>
  );
}
