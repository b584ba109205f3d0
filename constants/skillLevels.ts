import type { SKILL_RATINGS } from '@/domain/core/fieldSchemas';

interface SkillLevel {
  rating: (typeof SKILL_RATINGS)[number];
  name: string;
  description: string;
}

export const SKILL_LEVELS: readonly SkillLevel[] = [
  {
    rating: 2,
    name: 'New to the game',
    description: 'You’re learning the rules and how to keep score.',
  },
  {
    rating: 2.5,
    name: 'Beginner',
    description: 'You can serve, return and keep a short rally going.',
  },
  {
    rating: 3,
    name: 'Casual',
    description: 'You rally at a medium pace and are starting to dink.',
  },
  {
    rating: 3.5,
    name: 'Intermediate',
    description: 'You dink on purpose and are working on your third-shot drop.',
  },
  {
    rating: 4,
    name: 'Competitive',
    description: 'You mix soft shots with power and make few unforced errors.',
  },
  {
    rating: 4.5,
    name: 'Advanced',
    description: 'You reset fast balls and change your game to suit the opponent.',
  },
  {
    rating: 5,
    name: 'Expert',
    description: 'You have every shot, and contend at open tournaments.',
  },
  { rating: 5.5, name: 'Pro level', description: 'You play with the best in the country.' },
];
