import type { ReviewInput } from '@zaure/domain/reviews';

/** Model-written. Each text fits any listing, since the seed assigns them in rotation. */
export const SAMPLE_REVIEWS: ReviewInput[] = [
  {
    starCount: 5,
    text: 'Exactly like the photos. Check-in took five minutes and nobody asked me for one extra kobo.',
  },
  {
    starCount: 5,
    text: 'Came in for my cousin’s wedding and wished I had booked longer. Spotless, quiet at night, and the bed is seriously comfortable.',
  },
  {
    starCount: 4,
    text: 'Good place for the money. The turning is easy to miss after dark, so ask for directions before you set out.',
  },
  {
    starCount: 5,
    text: 'Light was steady all through. I took work calls every day without wahala.',
  },
  { starCount: 5, text: 'Neat and secure. I will be back.' },
  {
    starCount: 4,
    text: 'Comfortable and very clean. Water pressure dropped one morning, but it was fixed within the hour after I sent a message.',
  },
  {
    starCount: 5,
    text: 'My flight was delayed and I arrived close to midnight. Someone was still waiting to let me in, with cold water on the table. That kind of care is rare.',
  },
  { starCount: 5, text: '' },
  {
    starCount: 3,
    text: 'The place itself is fine, but a neighbour’s generator ran for most of one night. Light sleepers should bring earplugs.',
  },
  {
    starCount: 5,
    text: 'I booked this for my mum, who does not praise anything. She has asked to stay here again in December.',
  },
  {
    starCount: 5,
    text: 'I felt safe travelling alone. Rides were easy to get, and there is good food a short walk away.',
  },
  {
    starCount: 4,
    text: 'Lovely space and quick replies. The network is weak indoors on one of my lines.',
  },
  {
    starCount: 5,
    text: 'After two bad experiences with agents I was nervous about paying ahead. Everything was as described, and the price I saw was the price I paid.',
  },
  {
    starCount: 5,
    text: 'Fresh sheets, plenty of towels and no mosquitoes. What else does one need?',
  },
  {
    starCount: 4,
    text: 'Very pleasant stay. Traffic on the main road is heavy from seven, so leave early if you have a morning meeting.',
  },
  {
    starCount: 5,
    text: 'Bigger than it looks in the pictures, and so peaceful. We really rested.',
  },
  {
    starCount: 5,
    text: 'Stayed for a training nearby. They kept my bag after check-out so I did not have to carry it around all day.',
  },
  { starCount: 4, text: '' },
  {
    starCount: 5,
    text: 'You can tell that it is properly looked after. Every tap, socket and lock works.',
  },
];
