"""Use cases. A service neither commits nor imports FastAPI.

Take row locks in this order: users, provider_profiles, requests, offers, jobs, threads,
event_counters. Lock several rows of one table in a single statement, in primary key order.
An offer changes only under the lock of its request or of its provider.
"""
