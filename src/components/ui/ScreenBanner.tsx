import type { ComponentProps, ReactElement } from 'react';
import Banner from './Banner';
import ScreenRow from './ScreenRow';

type Props = ComponentProps<typeof Banner>;

export default function ScreenBanner(props: Props): ReactElement {
  return (
    <ScreenRow>
      <Banner {...props} />
    </ScreenRow>
  );
}
