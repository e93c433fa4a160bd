reward-spit: Spit, don’t rinse!
reward-stars-3: You got three stars!
reward-stars-1: Good try! You got a star.
reward-stars-0: Good start! Every little brush helps.
reward-try-again: Next time, brush to the end for a sticker!
reward-new-common: A new sticker!
reward-new-rare: A rare sticker!
reward-new-epic: Wow! An epic sticker!
reward-new-legendary: Amazing! A legendary sticker!
reward-count-2: Now you have two!
reward-count-3: Now you have three!
reward-count-4: Now you have four!
reward-count-5: Now you have five!
reward-count-6: Now you have six!
reward-count-more: You got one more!
reward-edge-silver: It turned silver!
reward-edge-gold: It turned gold!
reward-set-complete: You found the whole set!
reward-badge: You earned a badge!
reward-level-2: Level two! Look how you have grown!
reward-level-3: Level three! You are a super brusher!
reward-level-4: Level four! What a bright smile!
reward-level-5: Level five! You made it to the top!
reward-time-75: Now we brush for one minute and fifteen seconds.
reward-time-90: Now we brush for a minute and a half.
reward-time-105: Now we brush for one minute and forty five seconds.
reward-time-120: Now we brush for two whole minutes!
reward-unlocks: Look at your new things! Tap the yellow button to wear one.
reward-outfit: Looking good!
reward-goal-full: Your star jar is full! Show your grown-up!
reward-done: All done! See you next time.
reward-tab-stickers: Your stickers!
reward-tab-badges: Your badges!
reward-tab-dress-up: Dress up your buddy!
reward-sticker-missing: Keep brushing to find this one!
reward-badge-missing: Keep brushing to earn this badge!
reward-locked-2: Keep brushing! This opens at level two.
reward-locked-3: Keep brushing! This opens at level three.
reward-locked-4: Keep brushing! This opens at level four.
reward-locked-5: Keep brushing! This opens at level five.
reward-album-empty: Brush to the end to get your first sticker!
