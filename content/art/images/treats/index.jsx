import { Thumbnail } from '../../shared/Thumbnail.jsx';
import { BedtimeStory, BlanketFort, MovieNight, SurpriseGift, ToyRobot } from './homeTreats.jsx';
import { DuckFloat, PlaygroundSlide, ZooGiraffe } from './outings.jsx';

export const images = {
  park: (
    <Thumbnail bounds="-116 -196 238 222">
      <PlaygroundSlide />
    </Thumbnail>
  ),
  'extra-story': (
    <Thumbnail bounds="-100 -214 200 214">
      <BedtimeStory />
    </Thumbnail>
  ),
  'movie-night': (
    <Thumbnail bounds="-80 -202 208 214">
      <MovieNight />
    </Thumbnail>
  ),
  swimming: (
    <Thumbnail bounds="-118 -164 242 196">
      <DuckFloat />
    </Thumbnail>
  ),
  zoo: (
    <Thumbnail bounds="-110 -218 220 238">
      <ZooGiraffe />
    </Thumbnail>
  ),
  'new-toy': (
    <Thumbnail bounds="-96 -218 186 224">
      <ToyRobot />
    </Thumbnail>
  ),
  'blanket-fort': (
    <Thumbnail bounds="-122 -200 244 210">
      <BlanketFort />
    </Thumbnail>
  ),
  surprise: (
    <Thumbnail bounds="-106 -186 210 184">
      <SurpriseGift />
    </Thumbnail>
  ),
};
