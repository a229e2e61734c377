import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { toast, withdrawQuestion } from '../components';
import { loadStored, runInBackground } from '../startup';
import { onUserChange, useUser } from '../store/session';
import Navigation from './Navigation';

export default function Root() {
  const user = useUser();
  const { showBoundary } = useErrorBoundary();
  const [loaded, setLoaded] = useState(false);
  const [resume, setResume] = useState(true);

  useEffect(() => {
    loadStored().then(() => setLoaded(true), showBoundary);
  }, [showBoundary]);

  useEffect(() => (loaded ? runInBackground() : undefined), [loaded]);

  // Only a start picks up where the user was. A sign-in begins at the first
  // tab, with nothing of the last user's still on screen.
  useEffect(() => {
    if (loaded) {
      return onUserChange(() => {
        setResume(false);
        withdrawQuestion();
        toast.hide();
      });
    }
  }, [loaded]);

  return loaded && <Navigation key={user?.id} user={user} resume={resume} />;
}
