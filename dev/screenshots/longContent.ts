export const LONG_NAME = 'Olúwadámilọ́lá Chukwuemeka Abdulrahman-Ògúnlẹ́yẹ';

export const LONG_EMAIL = 'oluwadamilola.abdulrahman.ogunleye@harbourpoint.example';

/** A long title and address, and the highest price that a listing can have. */
export const LONG_LISTING_INPUT = {
  title:
    'Exquisitely finished waterfront penthouse with a private jetty, a cinema and staff quarters',
  address: 'Plot 1437B, Chief Olusegun Adebayo-Williams Crescent, off Mobolaji Bank Anthony Way',
  priceKobo: 1_000_000_000_00,
};
