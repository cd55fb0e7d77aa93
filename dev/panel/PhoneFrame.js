import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MAX_PHONE_WIDTH = 600;
const NOTCH_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SMALL_PHONE_INSETS = { top: 24, right: 0, bottom: 0, left: 0 };

/** The simulated phone fills a narrow window and is 390 points wide in any other. */
export function usePhoneMetrics() {
  const { width, height } = useWindowDimensions();
  return useMemo(() => {
    const isFramed = width > MAX_PHONE_WIDTH;
    const frame = isFramed
      ? { x: 0, y: 0, width: 390, height: Math.min(844, height - 40) }
      : { x: 0, y: 0, width, height };
    return { isFramed, frame, insets: frame.height < 700 ? SMALL_PHONE_INSETS : NOTCH_INSETS };
  }, [width, height]);
}

export function PhoneSafeAreaProvider({ children }) {
  const { frame, insets } = usePhoneMetrics();
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

export function PhoneFrame({ isBackground, children }) {
  const { isFramed, frame, insets } = usePhoneMetrics();
  return (
    <div
      className={isFramed ? 'phone framed' : 'phone'}
      style={{ width: frame.width, height: frame.height }}
    >
      {children}
      {insets.bottom > 0 && <div className="notch" />}
      {insets.bottom > 0 && <div className="home-bar" />}
      {isBackground && <div className="lock-screen">Headland is in the background</div>}
    </div>
  );
}
