// Everyday words by topic. `names` are what a household might call the topic's category, and they lead to
// it too. `within` are broader names, tried in order when the household has none of those.
import { keysOf } from './words.js';

const topic = (kind) => (names, within, words) => ({
  kind,
  homes: keysOf(`${names} ${within}`),
  words: keysOf(`${names} ${words}`),
});
const spending = topic('expense');
const income = topic('income');

export const GIVING = spending(
  'giving charity donations',
  '',
  'donated donate tithe tithing offering zakat sadaqah sadaqa church mosque temple synagogue fundraiser',
);

export const TOPICS = [
  GIVING,
  spending(
    'groceries supermarket food_shopping',
    'food household shopping',
    `food milk bread eggs butter cheese fruit vegetables veg veggies meat chicken fish rice flour apples bananas
    bakery butcher market grocer food_shop weekly_shop`,
  ),
  spending('coffee cafes', 'eating_out dining restaurants drinks food', 'latte cappuccino espresso tea'),
  spending(
    'eating_out dining_out dining restaurants takeaway takeout meals',
    'food',
    `lunch dinner breakfast brunch supper pizza burger sushi sandwich kebab tacos snack diner canteen ice_cream
    fast_food ate_out eat_out take_away take_out uber_eats`,
  ),
  spending('drinks alcohol', 'eating_out dining restaurants food', 'beer pub bar cocktails'),
  spending(
    'fuel petrol gas gasoline diesel',
    'car auto vehicle transport transportation',
    'filled_up fill_up',
  ),
  spending('parking', 'car auto vehicle transport transportation', 'toll'),
  spending('car auto vehicle', 'transport transportation', 'mechanic tyres tires car_wash oil_change'),
  spending(
    'transport transportation public_transport commute',
    'travel',
    'bus train tram metro subway taxi cab uber fare ferry rickshaw',
  ),
  spending('rent', 'housing home', 'landlord'),
  spending('mortgage', 'housing home', ''),
  spending('electricity energy', 'utilities bills', 'electric power_bill heating gas_bill'),
  spending('phone mobile', 'internet utilities bills', 'airtime phone_credit sim_card'),
  spending('internet broadband', 'phone utilities bills', 'wifi'),
  spending('utilities', 'bills', 'water_bill council_tax'),
  spending('insurance', 'bills', ''),
  spending(
    'health healthcare medical medicine pharmacy',
    '',
    `doctor dr dentist dental hospital clinic chemist drugstore meds medication prescription pills vitamins
    optician physio therapy checkup`,
  ),
  spending('fitness sports gym', 'health leisure', 'yoga swimming'),
  spending(
    'personal_care beauty',
    'personal',
    'haircut barber hairdresser salon cosmetics toiletries shampoo',
  ),
  spending(
    'clothes clothing',
    'shopping',
    'shoes boots jeans shirt dress jacket coat socks trousers sneakers',
  ),
  spending(
    'children kids childcare baby',
    'family',
    'nappies diapers daycare nursery babysitter toys pocket_money',
  ),
  spending('education school tuition', 'children kids', 'tutor course lessons textbooks college university'),
  spending('pets', '', 'vet dog cat dog_food cat_food pet_food'),
  spending('subscriptions streaming', 'entertainment fun bills', 'netflix spotify'),
  spending('entertainment fun leisure', '', 'cinema movies concert theatre theater games museum zoo bowling'),
  spending('travel holidays vacation', '', 'trip flight hotel hostel airfare'),
  spending('gifts presents', '', 'birthday_card birthday_present gift_card flowers'),
  spending('repairs maintenance', 'home house household housing', 'plumber electrician diy'),
  spending('household home house', 'housing', 'furniture cleaning cleaner detergent laundry garden'),
  spending('fees bank_fees charges', '', 'atm_fee bank_charge'),
  income('salary wages paycheck', 'pay work', 'paycheque payday payroll got_paid was_paid'),
  income('bonus', 'salary wages', ''),
  income('interest dividends', 'investments', ''),
  income('pension benefits', '', 'child_benefit'),
  income('freelance', 'business', ''),
  income('rental_income', 'rental', 'rent tenant'),
];
