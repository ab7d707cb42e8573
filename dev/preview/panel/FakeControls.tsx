import { getFakeFlag, PUSH_CHANNEL_NAME, setFakeFlag, type FakeFlagName } from './fake-controls';

const pushChannel = new BroadcastChannel(PUSH_CHANNEL_NAME);

interface FlagCheckboxProps {
  name: FakeFlagName;
  label: string;
}

function FlagCheckbox({ name, label }: FlagCheckboxProps) {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={getFakeFlag(name)}
        onChange={(event) => setFakeFlag(name, event.target.checked)}
      />{' '}
      {label}
    </label>
  );
}

export function FakeControls() {
  return (
    <>
      <section>
        <h2>Fake push</h2>
        <button onClick={() => pushChannel.postMessage({ wasTapped: false })}>Receive one</button>
        <button onClick={() => pushChannel.postMessage({ wasTapped: true })}>Tap one</button>
        <FlagCheckbox name="pushDenied" label="Deny notifications" />
      </section>
      <section>
        <h2>Fake billing</h2>
        <FlagCheckbox name="purchaseRefused" label="Refuse purchases" />
        <FlagCheckbox name="restoreRequired" label="Hide the plan until restored" />
      </section>
      <section>
        <h2>Video library</h2>
        <FlagCheckbox name="libraryDenied" label="Deny access" />
      </section>
    </>
  );
}
