import './preview-page.css';

import { useFonts } from 'expo-font';
import { useEffect, useRef, useState } from 'react';

import { fetchDemoLogins } from './dev-api';
import { apiUrl } from './preview-options';
import Mark from '../components/illustrations/mark';
import { FONT_ASSETS } from '../constants/fonts';
import { formatPhoneNumber } from '../utils/phone-number';

const DemoLogins = ({ onSelect }) => {
  const [logins, setLogins] = useState([]);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    fetchDemoLogins().then(setLogins, () => setHasFailed(true));
  }, []);

  if (hasFailed) return <p>The API at {apiUrl} did not answer. Start it, then reload this page.</p>;

  return logins.map(({ label, phone, role }) => (
    <button key={phone} type="button" onClick={() => onSelect(phone)}>
      {label}
      <small>
        {role} · {formatPhoneNumber(phone)}
      </small>
    </button>
  ));
};

const SignInCode = () => {
  const [signInCode, setSignInCode] = useState(null);

  useEffect(() => {
    const handleMessage = ({ data }) => data.signInCode && setSignInCode(data.signInCode);
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return signInCode ? <output>{signInCode}</output> : <p>No SMS is sent. The code appears here.</p>;
};

const PreviewPage = () => {
  useFonts(FONT_ASSETS);
  const frameRef = useRef(null);

  const launchApp = (signInAs) => {
    const url = new URL(window.location);
    url.searchParams.set('signInAs', signInAs);
    frameRef.current.src = url;
  };

  const reinstallApp = () => {
    localStorage.clear();
    launchApp('');
  };

  return (
    <main className="preview">
      <iframe ref={frameRef} title="Wabi" src={window.location.href} />
      <aside>
        <h1>
          <Mark size={36} /> Wabi preview
        </h1>
        <p>The camera, map, location and biometrics are simulated in the browser.</p>
        <h2>Demo logins</h2>
        <DemoLogins onSelect={launchApp} />
        <h2>New user</h2>
        <button type="button" onClick={reinstallApp}>
          Start from a fresh install
          <small>Any Ethiopian mobile number signs up</small>
        </button>
        <h2>Sign-in code</h2>
        <SignInCode />
        <h2>Test ID numbers</h2>
        <p>
          Any 12 digits pass, except those ending in 0001 (face mismatch), 0002 (unreadable card),
          0003 (stays pending), 0004 (asks for the code 123456) and 0005 (issuer outage).
        </p>
      </aside>
    </main>
  );
};

export default PreviewPage;
