import antenna from '../../../assets/illustrations/antenna.png';
import bags from '../../../assets/illustrations/bags.png';
import barrier from '../../../assets/illustrations/barrier.png';
import bell from '../../../assets/illustrations/bell.png';
import broccoli from '../../../assets/illustrations/broccoli.png';
import calendar from '../../../assets/illustrations/calendar.png';
import camera from '../../../assets/illustrations/camera.png';
import car from '../../../assets/illustrations/car.png';
import card from '../../../assets/illustrations/card.png';
import cart from '../../../assets/illustrations/cart.png';
import coin from '../../../assets/illustrations/coin.png';
import confetti from '../../../assets/illustrations/confetti.png';
import cooking from '../../../assets/illustrations/cooking.png';
import dress from '../../../assets/illustrations/dress.png';
import gift from '../../../assets/illustrations/gift.png';
import headphones from '../../../assets/illustrations/headphones.png';
import heart from '../../../assets/illustrations/heart.png';
import hourglass from '../../../assets/illustrations/hourglass.png';
import laptop from '../../../assets/illustrations/laptop.png';
import lock from '../../../assets/illustrations/lock.png';
import lotion from '../../../assets/illustrations/lotion.png';
import magnifier from '../../../assets/illustrations/magnifier.png';
import mall from '../../../assets/illustrations/mall.png';
import megaphone from '../../../assets/illustrations/megaphone.png';
import milkTea from '../../../assets/illustrations/milkTea.png';
import noodles from '../../../assets/illustrations/noodles.png';
import parcel from '../../../assets/illustrations/parcel.png';
import pin from '../../../assets/illustrations/pin.png';
import receipt from '../../../assets/illustrations/receipt.png';
import scissors from '../../../assets/illustrations/scissors.png';
import scooter from '../../../assets/illustrations/scooter.png';
import sparkles from '../../../assets/illustrations/sparkles.png';
import speech from '../../../assets/illustrations/speech.png';
import ticket from '../../../assets/illustrations/ticket.png';

/** Rendered from Microsoft's Fluent Emoji (MIT license). */
export const illustrations = {
  antenna,
  bags,
  barrier,
  bell,
  broccoli,
  calendar,
  camera,
  car,
  card,
  cart,
  coin,
  confetti,
  cooking,
  dress,
  gift,
  headphones,
  heart,
  hourglass,
  laptop,
  lock,
  lotion,
  magnifier,
  mall,
  megaphone,
  milkTea,
  noodles,
  parcel,
  pin,
  receipt,
  scissors,
  scooter,
  sparkles,
  speech,
  ticket,
};

export type IllustrationName = keyof typeof illustrations;
