// A line is a sentence and all that must come out of it: "kind amount account>toAccount category",
// with "-" for nothing, then any other fields. Unless they are given, the date is today and there is no shop.
export const SMALL_HOUSEHOLD_SENTENCES = `
45 fuel from cash | expense 45.00 cash fuel
fuel 45 | expense 45.00 - fuel
Spent $12.50 on groceries with Visa | expense 12.50 card groceries
12,50 grocery yesterday | expense 12.50 - groceries | date=2027-01-05
paid rent 1,200 from joint | expense 1200.00 joint rent
lunch 9.80 by card | expense 9.80 card eating-out
30 petrol at Northway on monday | expense 30.00 - fuel | shop=Northway | date=2027-01-04
groceries 61.20 on 28 dec | expense 61.20 - groceries | date=2026-12-28
18 health 3 days ago | expense 18.00 - health | date=2027-01-03
salary 3.2k into joint account | income 3200.00 joint salary
received 50 in cash | income 50.00 cash -
move 200 from joint to savings | transfer 200.00 joint>savings -
withdrew 60 from savings | transfer 60.00 savings>cash -
donated 25 to Food Bank | expense 25.00 - giving | shop=Food Bank | isGiving=true
refund 15 groceries | expense 15.00 - groceries | isRefund=true
2 coffees 7.40 | expense 7.40 - eating-out
lunch for 2 at Marco 31 | expense 31.00 - eating-out | shop=Marco
groceries | expense - - groceries
hello there | expense - - -
  FUEL   45   CASH  | expense 45.00 cash fuel
fuel: $45. | expense 45.00 - fuel
fuel,45,cash | expense 45.00 cash fuel
45fuel | expense 45.00 - fuel
٤٥ fuel | expense 45.00 - fuel
45$ gas | expense 45.00 - fuel
20 bucks for gas | expense 20.00 - fuel
USD 18.5 pharmacy | expense 18.50 - health
$ 7 coffee | expense 7.00 - eating-out
20 euros lunch | expense 20.00 - eating-out | currency=EUR
forty five dollars fuel | expense 45.00 - fuel
twenty-five for lunch | expense 25.00 - eating-out
two hundred and fifty groceries | expense 250.00 - groceries
a hundred to savings | transfer 100.00 ->savings -
12 dollars and 50 cents lunch | expense 12.50 - eating-out
50 cents parking | expense 0.50 - -
rent 1.2K | expense 1200.00 - rent
rent 2 grand | expense 2000.00 - rent
rent 1 200,50 | expense 1200.50 - rent
groceries 12.50 + 3.20 | expense 15.70 - groceries
3 x 4.99 pizza | expense 14.97 - eating-out
2 coffees at 3.50 each | expense 7.00 - eating-out
two coffees 7 | expense 7.00 - eating-out
3 pizzas for 27 | expense 27.00 - eating-out
12 eggs 4 | expense 4.00 - groceries
dinner for 4 85 | expense 85.00 - eating-out
40 litres diesel 62 | expense 62.00 - fuel
2.5kg apples 6 | expense 6.00 - groceries
2 coffees | expense - - eating-out
lunch 12 at 1pm | expense 12.00 - eating-out
dinner 60 with 15% tip | expense 60.00 - eating-out
45 fuel 30 groceries | expense - - fuel
1.2.3 fuel | expense - - fuel
5 pen | expense 5.00 - -
dentist 120 on the credit card | expense 120.00 card health
put 80 groceries on the visa | expense 80.00 card groceries
paid cash 14 for medicine | expense 14.00 cash health
birthday card 4 | expense 4.00 - -
bank fee 5 | expense 5.00 - -
groc 22 from sav | expense 22.00 savings groceries
grocries 22 | expense 22.00 - groceries
eating out 54 joint | expense 54.00 joint eating-out
ate out 54 | expense 54.00 - eating-out
gas bill 90 | expense 90.00 - -
shoes 60 | expense 60.00 - -
Aldi 54.30 | expense 54.30 - - | shop=Aldi
Home Bargains 12 yesterday by card | expense 12.00 card - | shop=Home Bargains | date=2027-01-05
groceries 54.30 Aldi | expense 54.30 - groceries | shop=Aldi
Shoes 60 | expense 60.00 - -
Grocries 22 | expense 22.00 - groceries
New tyres 200 | expense 200.00 - -
January rent 900 | expense 900.00 - rent
rent 900 January | expense 900.00 - rent
donated 5 to food bank from cash | expense 5.00 cash giving | shop=food bank | isGiving=true
repaid the card 400 | transfer 400.00 ->card -
20 at Costco | expense 20.00 - - | shop=Costco
54.10 at Trader Joe's with visa | expense 54.10 card - | shop=Trader Joe's
groceries at whole foods 80 | expense 80.00 - groceries | shop=whole foods
30 at Shell fuel | expense 30.00 - fuel | shop=Shell
6 at 7-Eleven | expense 6.00 - - | shop=7-Eleven
45 at Forever 21 | expense 45.00 - - | shop=Forever 21
20 at Cash Converters | expense 20.00 - - | shop=Cash Converters
33 at Marks and Spencer yesterday | expense 33.00 - - | shop=Marks and Spencer | date=2027-01-05
lunch @ Luigi's 14 cash | expense 14.00 cash eating-out | shop=Luigi's
12 at the pharmacy | expense 12.00 - health
bought shoes from Stride for 60 | expense 60.00 - - | shop=Stride
paid 90 to Dr Patel by card | expense 90.00 card health | shop=Dr Patel
taxi to London 30 | expense 30.00 - -
fuel 40 last friday | expense 40.00 - fuel | date=2027-01-01
fuel 40 sat | expense 40.00 - fuel | date=2027-01-02
sun cream 8 | expense 8.00 - -
dinner last night 48 | expense 48.00 - eating-out | date=2027-01-05
day before yesterday 9 lunch | expense 9.00 - eating-out | date=2027-01-04
fuel 40 two weeks ago | expense 40.00 - fuel | date=2026-12-23
20 groceries Dec 28th | expense 20.00 - groceries | date=2026-12-28
20 on dec 28 | expense 20.00 - - | date=2026-12-28
groceries on 28 dec 20 | expense 20.00 - groceries | date=2026-12-28
rent 1 jan 2000 | expense 2000.00 - rent | date=2027-01-01
fuel 40 on 12/30 | expense 40.00 - fuel | date=2026-12-30
2026-11-03 fuel 40 | expense 40.00 - fuel | date=2026-11-03
fuel 40 on November 3, 2026 | expense 40.00 - fuel | date=2026-11-03
rent 900 on the 1st | expense 900.00 - rent | date=2027-01-01
january rent 900 | expense 900.00 - rent
2nd hand bike 50 | expense 50.00 - -
12.05 fuel | expense 12.05 - fuel
got paid 2500 | income 2500.00 - salary
paycheck 1,850.25 to joint | income 1850.25 joint salary
salary paid into joint 3000 | income 3000.00 joint salary
got 50 from Grandma | income 50.00 - - | shop=Grandma
got groceries 50 | expense 50.00 - groceries
sold the old bike for 80 cash | income 80.00 cash -
Sam paid me 20 | income 20.00 - -
+75 cash | income 75.00 cash -
received rent 900 | income 900.00 - -
tax refund 340 | income 340.00 - -
interest 4.12 savings | income 4.12 savings -
paid the cleaner's salary 300 | expense 300.00 - -
got a refund of 25 from Northway to visa | expense 25.00 card - | shop=Northway | isRefund=true
returned shoes 60 | expense 60.00 - - | isRefund=true
transfer 100 to savings from joint | transfer 100.00 joint>savings -
150 joint to savings | transfer 150.00 joint>savings -
joint -> savings 150 | transfer 150.00 joint>savings -
transfer 50 cash savings | transfer 50.00 cash>savings -
saved 100 | transfer 100.00 ->savings -
atm 100 | transfer 100.00 ->cash -
took out 40 cash from joint | transfer 40.00 joint>cash -
atm fee 3 | expense 3.00 - -
deposited 300 cash into savings | transfer 300.00 cash>savings -
deposit 300 in savings | transfer 300.00 ->savings -
paid visa 400 from joint | transfer 400.00 joint>card -
pay off the credit card 400 | transfer 400.00 ->card -
card bill 250 from savings | transfer 250.00 savings>card -
paid 20 with visa | expense 20.00 card -
transferred 900 rent from joint | expense 900.00 joint rent
gave 20 to church | expense 20.00 - giving | shop=church | isGiving=true
gave 20 to Food Bank | expense 20.00 - giving | shop=Food Bank | isGiving=true
30 to charity | expense 30.00 - giving | isGiving=true
got 2 coffees for 7 | expense 7.00 - eating-out
paid 3200 salary into joint | income 3200.00 joint salary
5 min parking 2 | expense 2.00 - -
got 20 cash | income 20.00 cash -
took 40 from savings | transfer 40.00 savings>cash -
spent twelve fifty on lunch | expense - - eating-out
medicine 12.30 at 5 pm | expense 12.30 - health
20 at the gas station | expense 20.00 - fuel
paid Northway 30 for fuel | expense 30.00 - fuel | shop=Northway
Paid Rent 900 | expense 900.00 - rent
tithe 300 from joint | expense 300.00 joint giving | isGiving=true
50 donation to the Red Cross by card | expense 50.00 card giving | shop=Red Cross | isGiving=true
`;

export const LARGE_HOUSEHOLD_SENTENCES = `
£4.20 coffee | expense 4.20 - cafe
cafe 3 quid cash | expense 3.00 purse cafe
€12 lunch in cash | expense 12.00 euros food | currency=EUR
groceries 80 northbank | expense 80.00 bank food
food 15 debit card | expense 15.00 bank food
petrol 60 by card | expense 60.00 - transport
petrol 60 on zoe's card | expense 60.00 zoe transport
amex 1005 train 23 | expense 23.00 amex transport
cinema 18 amex | expense 18.00 amex fun
car 2 tyres 240 | expense 240.00 - car2
train 480 suica | expense 480 yen transport | currency=JPY
school fee 1,250 from the bank | expense 1250.00 bank fees
nappies 11 | expense 11.00 - kids
kids 25 | expense 25.00 - kids
dog food 32 | expense 32.00 - pets
vet 95 on 2/3 | expense 95.00 - pets | date=2027-03-02
electricity bill 74.10 | expense 74.10 - bills
holiday 600 | expense 600.00 - holiday
hotel 300 from holiday fund | expense 300.00 holiday-fund holiday
move 100 from current to holiday | transfer 100.00 bank>holiday-fund -
withdrew 50 from northbank | transfer 50.00 bank>purse -
top up suica 2000 | transfer 2000 ->yen - | currency=JPY
paid amex 310 from current | transfer 310.00 bank>amex -
golf 40 from Oldbank | expense 40.00 - -
jeans 35 | expense 35.00 - clothes
gift for Mia 20 | expense 20.00 - gifts
received gift 20 | income 20.00 - gifts-in
salary 2,100 | income 2100.00 - wages
received rent 700 | income 700.00 - letting
donated 100 | expense 100.00 - zakat | isGiving=true
`;
