import { Thumbnail } from '../../shared/Thumbnail.jsx';
import { Apple, Blueberries, Pear, Pumpkin, Strawberries, Watermelon } from './fruits.jsx';
import { Cheese, Milk, PlatedFish, Walnuts, Yogurt } from './proteins.jsx';
import { Bamboo, Broccoli, Carrot, Celery, Corn, Cucumber, Lettuce, Peas } from './vegetables.jsx';

export const images = {
  apple: (
    <Thumbnail bounds="-88 -190 176 188">
      <Apple />
    </Thumbnail>
  ),
  bamboo: (
    <Thumbnail bounds="-98 -196 200 198">
      <Bamboo />
    </Thumbnail>
  ),
  blueberries: (
    <Thumbnail bounds="-60 -98 118 100">
      <Blueberries />
    </Thumbnail>
  ),
  broccoli: (
    <Thumbnail bounds="-78 -198 196 202">
      <Broccoli />
    </Thumbnail>
  ),
  carrot: (
    <Thumbnail bounds="-2 -186 168 188">
      <Carrot />
    </Thumbnail>
  ),
  celery: (
    <Thumbnail bounds="-26 -196 186 208">
      <Celery />
    </Thumbnail>
  ),
  cheese: (
    <Thumbnail bounds="-100 -152 202 164">
      <Cheese />
    </Thumbnail>
  ),
  corn: (
    <Thumbnail bounds="-24 -190 158 212">
      <Corn />
    </Thumbnail>
  ),
  cucumber: (
    <Thumbnail bounds="-92 -90 192 188">
      <Cucumber />
    </Thumbnail>
  ),
  fish: (
    <Thumbnail bounds="-112 -84 226 168">
      <PlatedFish />
    </Thumbnail>
  ),
  lettuce: (
    <Thumbnail bounds="-106 -176 212 182">
      <Lettuce />
    </Thumbnail>
  ),
  milk: (
    <Thumbnail bounds="-74 -206 194 212">
      <Milk />
    </Thumbnail>
  ),
  pear: (
    <Thumbnail bounds="-64 -212 146 212">
      <Pear />
    </Thumbnail>
  ),
  peas: (
    <Thumbnail bounds="-100 -106 190 176">
      <Peas />
    </Thumbnail>
  ),
  pumpkin: (
    <Thumbnail bounds="-100 -180 200 182">
      <Pumpkin />
    </Thumbnail>
  ),
  strawberries: (
    <Thumbnail bounds="-68 -100 150 110">
      <Strawberries />
    </Thumbnail>
  ),
  walnuts: (
    <Thumbnail bounds="-82 -86 176 166">
      <Walnuts />
    </Thumbnail>
  ),
  watermelon: (
    <Thumbnail bounds="-100 -40 212 152">
      <Watermelon />
    </Thumbnail>
  ),
  yogurt: (
    <Thumbnail bounds="-82 -204 164 204">
      <Yogurt />
    </Thumbnail>
  ),
};
