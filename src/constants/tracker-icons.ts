import { CATEGORIES, type Category } from './categories';

/** Labels by MaterialCommunityIcons glyph name, which is the value that a tracker stores. */
const ICON_LABELS = {
  cleaning: {
    free: {
      'bed-double-outline': 'Bed sheets',
      'vacuum-outline': 'Vacuum',
      'spray-bottle': 'Spray bottle',
      shower: 'Bathroom',
      'washing-machine': 'Washing machine',
      broom: 'Broom',
      'bucket-outline': 'Mop bucket',
      dishwasher: 'Dishwasher',
      'fridge-outline': 'Fridge',
      stove: 'Oven',
      'window-closed-variant': 'Window',
      hanger: 'Hanger',
      'trash-can-outline': 'Trash can',
    },
    premium: {
      'iron-outline': 'Iron',
      'robot-vacuum': 'Robot vacuum',
      toilet: 'Toilet',
      microwave: 'Microwave',
      curtains: 'Curtains',
      rug: 'Rug',
      'sofa-outline': 'Sofa',
      recycle: 'Recycling',
      'mirror-rectangle': 'Mirror',
      'tshirt-crew-outline': 'Laundry',
    },
  },
  plants: {
    free: {
      'sprout-outline': 'Sprout',
      leaf: 'Leaf',
      'water-outline': 'Water drop',
      'flower-tulip-outline': 'Tulip',
      shovel: 'Shovel',
      'watering-can-outline': 'Watering can',
      'flower-outline': 'Flower',
      cactus: 'Cactus',
      'spa-outline': 'Succulent',
      mower: 'Lawn mower',
    },
    premium: {
      'pine-tree-variant-outline': 'Pine tree',
      'fruit-cherries': 'Cherries',
      'tree-outline': 'Tree',
      grass: 'Grass',
      carrot: 'Carrot',
      'seed-outline': 'Seed',
      'mushroom-outline': 'Mushroom',
      greenhouse: 'Greenhouse',
      'sprinkler-variant': 'Sprinkler',
      'leaf-maple': 'Maple leaf',
    },
  },
  home: {
    free: {
      'home-outline': 'House',
      'smoke-detector-variant': 'Smoke alarm',
      'air-filter': 'Air filter',
      'kettle-outline': 'Kettle',
      'lightbulb-outline': 'Light bulb',
      'cup-water': 'Glass of water',
      'home-roof': 'Roof and gutters',
      'tumble-dryer': 'Dryer',
      'water-boiler': 'Water heater',
      'wrench-outline': 'Wrench',
    },
    premium: {
      'coffee-maker-outline': 'Coffee maker',
      'fire-extinguisher': 'Fire extinguisher',
      radiator: 'Radiator',
      fireplace: 'Fireplace',
      'air-conditioner': 'Air conditioner',
      'grill-outline': 'Grill',
      pool: 'Pool',
      'format-paint': 'Paint roller',
      hammer: 'Hammer',
      'battery-outline': 'Battery',
    },
  },
  car: {
    free: {
      'car-outline': 'Car',
      'car-wash': 'Car wash',
      tire: 'Tire',
      oil: 'Oil can',
      wiper: 'Wiper',
      'car-tire-alert': 'Tire pressure',
      'oil-level': 'Oil level',
      'wiper-wash': 'Washer fluid',
      fan: 'Fan',
    },
    premium: {
      'car-battery': 'Car battery',
      'gas-station-outline': 'Fuel',
      'ev-station': 'Charger',
      'engine-outline': 'Engine',
      bike: 'Bicycle',
      motorbike: 'Motorbike',
      'rv-truck': 'Camper',
      'sail-boat': 'Boat',
      steering: 'Steering wheel',
    },
  },
  pets: {
    free: {
      'paw-outline': 'Paw',
      dog: 'Dog',
      cat: 'Cat',
      'fishbowl-outline': 'Fish tank',
      bone: 'Bone',
      fish: 'Fish',
      'dog-side': 'Dog walk',
      'bathtub-outline': 'Bath',
    },
    premium: {
      'rabbit-variant-outline': 'Rabbit',
      bird: 'Bird',
      'horse-variant': 'Horse',
      turtle: 'Turtle',
      rodent: 'Hamster',
      snake: 'Snake',
      'bug-outline': 'Flea treatment',
      needle: 'Vaccination',
    },
  },
  personal: {
    free: {
      'content-cut': 'Scissors',
      'phone-outline': 'Phone call',
      'tooth-outline': 'Tooth',
      toothbrush: 'Toothbrush',
      'heart-outline': 'Heart',
      'brush-variant': 'Brush',
      'hand-back-right-outline': 'Nails',
      'razor-double-edge': 'Razor',
      'cloud-upload-outline': 'Backup',
      pill: 'Medicine',
    },
    premium: {
      glasses: 'Glasses',
      stethoscope: 'Doctor',
      'hair-dryer-outline': 'Hair dryer',
      lipstick: 'Makeup',
      dumbbell: 'Exercise',
      meditation: 'Meditation',
      hiking: 'Hiking',
      swim: 'Swimming',
      'blood-bag': 'Blood donation',
      'account-group-outline': 'Friends',
    },
  },
  other: {
    free: {
      'calendar-check-outline': 'Calendar',
      'star-outline': 'Star',
      'cart-outline': 'Shopping',
      'book-open-outline': 'Book',
      'email-outline': 'Mail',
      'wallet-outline': 'Wallet',
    },
    premium: {
      'gift-outline': 'Gift',
      airplane: 'Travel',
      'camera-outline': 'Camera',
      'music-note-outline': 'Music',
      'palette-outline': 'Art',
      laptop: 'Computer',
      'key-outline': 'Key',
      'silverware-fork-knife': 'Dining out',
      tent: 'Camping',
    },
  },
} as const satisfies Record<Category, unknown>;

export type TrackerIconName = {
  [Key in Category]:
    keyof (typeof ICON_LABELS)[Key]['free'] | keyof (typeof ICON_LABELS)[Key]['premium'];
}[Category];

export interface IconDefinition {
  name: TrackerIconName;
  label: string;
  category: Category;
  isPremium: boolean;
}

export const DEFAULT_TRACKER_ICON: TrackerIconName = 'calendar-check-outline';

/** Every selectable icon, by category, free icons first. */
export const TRACKER_ICONS: readonly IconDefinition[] = CATEGORIES.flatMap((category) =>
  (['free', 'premium'] as const).flatMap((tier) =>
    Object.entries(ICON_LABELS[category][tier]).map(([name, label]) => ({
      name: name as TrackerIconName,
      label,
      category,
      isPremium: tier === 'premium',
    })),
  ),
);
