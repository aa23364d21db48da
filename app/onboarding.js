import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { Button } from '../components/Button';
import { DisclaimerCard } from '../components/onboarding/DisclaimerCard';
import { OnboardingHeader } from '../components/onboarding/OnboardingHeader';
import { Slide } from '../components/onboarding/Slide';
import { SlideDots } from '../components/onboarding/SlideDots';
import { createSlides } from '../components/onboarding/slides';
import { Screen } from '../components/Screen';
import { useOnboarding } from '../hooks/useOnboarding';
import { sizes } from '../utils/theme';

/** Leaves taps and vertical drags to the slide's content. */
const configurePanGesture = gesture => gesture.activeOffsetX([-10, 10]);

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const onboarding = useOnboarding();
  // With a known width, Next works before the carousel's first layout.
  const width = Math.min(useWindowDimensions().width, sizes.maxContentWidth);
  const carouselRef = useRef(null);
  const slides = createSlides(t);
  const lastIndex = slides.length - 1;

  const renderSlide = ({ item, index }) => (
    <Slide {...item}>
      {index === lastIndex && (
        <DisclaimerCard
          isChecked={onboarding.isChecked}
          onChange={onboarding.setIsChecked}
        />
      )}
    </Slide>
  );

  return (
    <Screen
      isScrollable={false}
      hasFooterDivider={false}
      header={<OnboardingHeader />}
      footer={
        <>
          <SlideDots
            slideCount={slides.length}
            activeIndex={onboarding.slideIndex}
          />
          {onboarding.slideIndex === lastIndex ? (
            <Button
              label={t('common.continue')}
              disabled={!onboarding.isChecked}
              onPress={onboarding.acceptDisclaimer}
            />
          ) : (
            <Button
              label={t('onboarding.next')}
              onPress={() => carouselRef.current.next()}
            />
          )}
        </>
      }
    >
      <Carousel
        // A resize leaves the carousel's current item stale, so it remounts.
        key={width}
        ref={carouselRef}
        data={slides}
        loop={false}
        defaultIndex={onboarding.slideIndex}
        renderItem={renderSlide}
        onSnapToItem={onboarding.setSlideIndex}
        onConfigurePanGesture={configurePanGesture}
        style={[styles.carousel, { width }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  carousel: { flex: 1 },
});
