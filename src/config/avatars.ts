import type { ImageSourcePropType } from 'react-native';
import alien from '../../assets/avatars/alien.png';
import bear from '../../assets/avatars/bear.png';
import bee from '../../assets/avatars/bee.png';
import cat from '../../assets/avatars/cat.png';
import dinosaur from '../../assets/avatars/dinosaur.png';
import dog from '../../assets/avatars/dog.png';
import fox from '../../assets/avatars/fox.png';
import frog from '../../assets/avatars/frog.png';
import hamster from '../../assets/avatars/hamster.png';
import koala from '../../assets/avatars/koala.png';
import lion from '../../assets/avatars/lion.png';
import monkey from '../../assets/avatars/monkey.png';
import octopus from '../../assets/avatars/octopus.png';
import owl from '../../assets/avatars/owl.png';
import panda from '../../assets/avatars/panda.png';
import penguin from '../../assets/avatars/penguin.png';
import rabbit from '../../assets/avatars/rabbit.png';
import raccoon from '../../assets/avatars/raccoon.png';
import robot from '../../assets/avatars/robot.png';
import rocket from '../../assets/avatars/rocket.png';
import tiger from '../../assets/avatars/tiger.png';
import turtle from '../../assets/avatars/turtle.png';
import unicorn from '../../assets/avatars/unicorn.png';
import whale from '../../assets/avatars/whale.png';

interface Avatar {
  id: number;
  name: string;
  image: ImageSourcePropType;
}

/** A profile stores the id, so an avatar keeps its id for good. */
export const AVATARS: Avatar[] = [
  { id: 1, name: 'Fox', image: fox },
  { id: 2, name: 'Owl', image: owl },
  { id: 3, name: 'Panda', image: panda },
  { id: 4, name: 'Koala', image: koala },
  { id: 5, name: 'Lion', image: lion },
  { id: 6, name: 'Tiger', image: tiger },
  { id: 7, name: 'Frog', image: frog },
  { id: 8, name: 'Penguin', image: penguin },
  { id: 9, name: 'Octopus', image: octopus },
  { id: 10, name: 'Unicorn', image: unicorn },
  { id: 11, name: 'Cat', image: cat },
  { id: 12, name: 'Dog', image: dog },
  { id: 13, name: 'Rabbit', image: rabbit },
  { id: 14, name: 'Bear', image: bear },
  { id: 15, name: 'Monkey', image: monkey },
  { id: 16, name: 'Hamster', image: hamster },
  { id: 17, name: 'Raccoon', image: raccoon },
  { id: 18, name: 'Turtle', image: turtle },
  { id: 19, name: 'Whale', image: whale },
  { id: 20, name: 'Bee', image: bee },
  { id: 21, name: 'Dinosaur', image: dinosaur },
  { id: 22, name: 'Robot', image: robot },
  { id: 23, name: 'Alien', image: alien },
  { id: 24, name: 'Rocket', image: rocket },
];
